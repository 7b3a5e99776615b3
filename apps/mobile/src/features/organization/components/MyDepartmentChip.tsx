import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Row } from '@/components';

import { useMembership } from './MembershipProvider';

interface MyDepartmentChipProps {
  selected: boolean;
  onChange: (selected: boolean) => void;
}

/** Narrows a list to what is addressed to my department. Nothing for a member who has none. */
export function MyDepartmentChip({
  selected,
  onChange,
}: MyDepartmentChipProps): ReactElement | null {
  const { t } = useTranslation('organization');
  const { departmentName: name } = useMembership().member;
  if (name === null) return null;
  return (
    <Row>
      <Chip
        label={t('audience.for', { name })}
        selected={selected}
        onPress={() => onChange(!selected)}
      />
    </Row>
  );
}
