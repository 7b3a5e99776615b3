import type { PlainDate } from '@office/core/common';
import { NEED_HEADLINES, type Need } from '@office/core/inbox';
import { subjectPath } from '@office/core/subjects';
import { useLinkTo } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Fact, Section, Tappable, Text } from '@/components';
import { useNow } from '@/hooks/useNow';
import { say } from '@/i18n';
import { formatDay, formatDayAndTime, localDateOf } from '@/i18n/dates';
import { inOneLine } from '@/i18n/lines';
import { subjects } from '@/navigation/subjects';
import { layout, useIsWide } from '@/theme';

import { useNeeds } from '../hooks/needs';
import { NEED_ACTIONS } from './needActions';

/** More than these would push the notices far out of sight. */
const SHOWN_AT_FIRST = 5;

function NeedCard({ need, today }: { need: Need; today: PlainDate }): ReactElement {
  const { t } = useTranslation('inbox');
  const linkTo = useLinkTo();
  const { kind, title, at, dueDate, parentTitle } = need;
  const when = dueDate ? formatDay(dueDate) : at && formatDayAndTime(at);
  const isOverdue = dueDate !== null && dueDate < today;
  const isOneRow = useIsWide() && need.body === null;
  const Action = NEED_ACTIONS[need.need];
  const open = (): void => linkTo(subjectPath(need));

  return (
    <Card style={isOneRow && styles.oneRow}>
      <Tappable role="link" onPress={open} style={isOneRow && layout.fill}>
        <Text color="muted">{say(NEED_HEADLINES[need.need])}</Text>
        <Text variant="strong" color="accentText">
          {title}
        </Text>
        <Fact
          icon={subjects[kind].icon}
          color={isOverdue ? 'overdueText' : undefined}
          text={inOneLine(isOverdue && t('needs.overdue'), when, parentTitle)}
        />
      </Tappable>
      <Action need={need} onOpen={open} />
    </Card>
  );
}

export function NeedsSection(): ReactElement | null {
  const { t } = useTranslation('inbox');
  const [unfolded, setUnfolded] = useState(false);
  const today = localDateOf(useNow());
  const { items = [], count = 0 } = useNeeds() ?? {};
  if (items.length === 0) return null;

  const shown = unfolded ? items : items.slice(0, SHOWN_AT_FIRST);
  return (
    <Section title={t('needs.title', { count })}>
      {shown.map((need) => (
        <NeedCard key={`${need.need} ${need.id}`} need={need} today={today} />
      ))}
      {shown.length < items.length && (
        <Button kind="quiet" label={t('needs.more')} onPress={() => setUnfolded(true)} />
      )}
      {unfolded && count > items.length && (
        <Text color="muted">{t('needs.following', { count: count - items.length })}</Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ oneRow: { flexDirection: 'row', alignItems: 'center' } });
