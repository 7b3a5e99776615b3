import type { LogRecord } from '@office/core/organization';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, PagedList, Row, Stack, Text } from '@/components';
import { translateName, translateTitle } from '@/i18n';
import { formatDayAndTime } from '@/i18n/dates';

import { useProfileOpener } from '@/navigation/useProfileOpener';
import { AdministrationScreen } from '../components/AdministrationScreen';
import { useLog } from '../hooks/changeLog';

/** Opens the profile of whoever the record is about, or else of who did it. */
function Entry({ actor, member, change, at }: LogRecord): ReactElement {
  const { t } = useTranslation('organization');
  const openerOf = useProfileOpener();
  const concerned = member ?? actor;
  const { kind, name = '', from, to, permission, count = 0 } = change;
  const none = t(kind === 'department_moved' ? 'departments.topLevel' : 'noDepartment');
  const namesRoles = kind.startsWith('role_') || kind === 'invitation_accepted';
  const shown = (stored: string): string => (namesRoles ? translateName(stored) : stored);

  return (
    <Card onPress={openerOf(concerned)}>
      <Row gap="medium">
        <Avatar person={actor} />
        <Stack gap="tiny" fill>
          <Text color="text">
            {t(`log.records.${kind}`, {
              actor: translateTitle(actor.displayName),
              member: translateTitle(concerned.displayName),
              name: shown(name),
              count,
              from: shown(from ?? none),
              to: shown(to ?? none),
              permission: permission ? t(`permissions.${permission}.name`) : '',
            })}
          </Text>
          <Text variant="meta">{formatDayAndTime(at)}</Text>
        </Stack>
      </Row>
    </Card>
  );
}

function Entries(): ReactElement {
  const { t } = useTranslation('organization');
  return (
    <PagedList
      query={useLog()}
      gap="small"
      empty={{ icon: 'time-outline', title: t('log.none'), hint: t('log.noneHint') }}
      renderItem={(record) => <Entry {...record} />}
    />
  );
}

export function ChangeLogScreen(): ReactElement {
  const { t } = useTranslation('organization');
  return (
    <AdministrationScreen title={t('log.title')}>
      <Entries />
    </AdministrationScreen>
  );
}
