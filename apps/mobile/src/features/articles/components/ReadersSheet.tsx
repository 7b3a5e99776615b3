import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList, PersonRow, Segments, Sheet } from '@/components';

import { useReaders } from '../hooks/confirmations';

const ANSWERS = ['waiting', 'confirmed'] as const;

/** A department, those in none, or everyone when `departmentId` is left out. */
export interface ReaderGroup {
  title: string;
  departmentId?: string;
}

interface ReadersSheetProps extends ReaderGroup {
  articleId: string;
  onClose: () => void;
}

export function ReadersSheet({
  articleId,
  title,
  departmentId,
  onClose,
}: ReadersSheetProps): ReactElement {
  const { t } = useTranslation('articles');
  const [answer, setAnswer] = useState<(typeof ANSWERS)[number]>('waiting');
  const readers = useReaders(articleId, { departmentId, confirmed: answer === 'confirmed' });

  return (
    <Sheet tall title={title} onClose={onClose}>
      <PagedList
        query={readers}
        gap="tiny"
        header={
          <Segments
            options={ANSWERS.map((value) => ({ value, label: t(`readers.${value}.label`) }))}
            value={answer}
            onChange={setAnswer}
          />
        }
        renderItem={(member) => (
          <PersonRow person={member} detail={member.departmentName ?? undefined} />
        )}
        empty={{
          icon: 'checkmark-done-outline',
          title: t(`readers.${answer}.none`),
          hint: t(`readers.${answer}.hint`),
        }}
      />
    </Sheet>
  );
}
