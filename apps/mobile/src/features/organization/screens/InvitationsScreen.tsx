import { percentOf } from '@office/core/common';
import type { Invitation } from '@office/core/organization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionMenu,
  Card,
  confirmed,
  Fact,
  FloatingAdd,
  PagedList,
  Pill,
  ProgressBar,
  Row,
  SearchBox,
  showFailure,
  showSuccess,
  Stack,
  Text,
} from '@/components';
import { useSearch } from '@/hooks/useSearch';
import { translateName } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { inOneLine } from '@/i18n/lines';

import { AdministrationScreen } from '../components/AdministrationScreen';
import { InvitationDialog } from '../components/InvitationDialog';
import { NoMailBanner } from '../components/NoMailBanner';
import { confirmedInvitation } from '../hooks/administrators';
import { useDepartments } from '../hooks/departments';
import { useInvitations, useInvitationSummary, useRemind, useWithdraw } from '../hooks/invitations';
import { useRoles } from '../hooks/roles';
import { pathName } from '../wording';

function AllInvitationsMenu(): ReactElement | null {
  const { t } = useTranslation('organization', { keyPrefix: 'invitations' });
  const { total: count = 0, sendsMail } = useInvitationSummary().data ?? {};
  const remind = useRemind();
  const withdraw = useWithdraw();
  if (count === 0) return null;
  const verb = sendsMail ? 'remind' : 'renew';

  async function remindAll(): Promise<void> {
    const question = { title: t(`${verb}.question`, { count }), action: t(`${verb}.all`) };
    if (!(await confirmed(question))) return;
    remind.mutate(undefined, {
      onSuccess: (count) =>
        count > 0 ? showSuccess(t(`${verb}.done`, { count })) : showFailure(t('tooSoon')),
    });
  }

  async function withdrawAll(): Promise<void> {
    const question = { title: t('withdraw.question', { count }), action: t('withdraw.all') };
    if (await confirmed({ ...question, destructive: true })) withdraw.mutate(undefined);
  }

  return (
    <ActionMenu
      label={t('actions')}
      actions={[
        { icon: 'mail-outline', label: t(`${verb}.all`), writes: true, onPress: remindAll },
        {
          icon: 'trash-outline',
          label: t('withdraw.all'),
          destructive: true,
          writes: true,
          onPress: withdrawAll,
        },
      ]}
    />
  );
}

interface InvitationCardProps {
  invitation: Invitation;
  sendsMail: boolean;
}

function InvitationCard({ invitation, sendsMail }: InvitationCardProps): ReactElement {
  const { t } = useTranslation('organization');
  const { id, email, displayName: name, title, departmentId, roleId, sentAt, state } = invitation;
  const role = useRoles().data?.find((each) => each.id === roleId);
  const place = inOneLine(
    title,
    pathName(useDepartments().data ?? [], departmentId),
    role && translateName(role.name),
  );
  const remind = useRemind();
  const withdraw = useWithdraw();
  const verb = sendsMail && state === 'open' ? 'remind' : 'renew';

  async function remindOne(): Promise<void> {
    if (state === 'held' && !(await confirmedInvitation(email, role))) return;
    remind.mutate(id, {
      onSuccess: (count) => showSuccess(t(`invitations.${verb}.done`, { count })),
    });
  }

  async function withdrawOne(): Promise<void> {
    const question = {
      title: t('invitations.withdraw.questionFor', { email }),
      action: t('invitations.withdraw.one'),
    };
    if (await confirmed({ ...question, destructive: true })) withdraw.mutate(id);
  }

  return (
    <Card>
      <Row>
        <Stack gap="tiny" fill>
          <Text variant="strong">{name}</Text>
          <Text>{email}</Text>
          {place ? <Text color="muted">{place}</Text> : null}
          <Row wrap>
            <Fact
              icon="calendar-outline"
              text={t('invitations.sent', { date: formatDate(sentAt) })}
            />
            {state !== 'open' && <Pill tone="toDo" label={t(`invitations.${state}`)} />}
          </Row>
        </Stack>
        <ActionMenu
          label={t('actionsFor', { name })}
          actions={[
            {
              icon: 'mail-outline',
              label: t(`invitations.${verb}.one`),
              writes: true,
              onPress: remindOne,
            },
            {
              icon: 'trash-outline',
              label: t('invitations.withdraw.one'),
              destructive: true,
              writes: true,
              onPress: withdrawOne,
            },
          ]}
        />
      </Row>
    </Card>
  );
}

function Invitations(): ReactElement {
  const { t } = useTranslation('organization', { keyPrefix: 'invitations' });
  const search = useSearch();
  const [inviting, setInviting] = useState(false);
  const { total = 0, unsent = 0, sendsMail = true } = useInvitationSummary().data ?? {};
  const progress = t('sending', { sent: total - unsent, total });

  return (
    <>
      <PagedList
        query={useInvitations(search.query)}
        gap="small"
        header={
          total > 0 && (
            <>
              {!sendsMail && <NoMailBanner />}
              {unsent > 0 && (
                <Card>
                  <Text>{progress}</Text>
                  <ProgressBar percent={percentOf(total - unsent, total)} label={progress} />
                </Card>
              )}
              <SearchBox label={t('search', { count: total })} search={search} />
            </>
          )
        }
        empty={{
          icon: 'mail-outline',
          title: t(total > 0 ? 'notFound' : 'none'),
          hint: t('noneHint'),
        }}
        renderItem={(invitation) => (
          <InvitationCard key={invitation.id} invitation={invitation} sendsMail={sendsMail} />
        )}
      />
      <FloatingAdd label={t('one')} onPress={() => setInviting(true)} />
      {inviting && <InvitationDialog onClose={() => setInviting(false)} />}
    </>
  );
}

export function InvitationsScreen(): ReactElement {
  const { t } = useTranslation('organization');
  return (
    <AdministrationScreen title={t('invitations.title')} actions={<AllInvitationsMenu />}>
      <Invitations />
    </AdministrationScreen>
  );
}
