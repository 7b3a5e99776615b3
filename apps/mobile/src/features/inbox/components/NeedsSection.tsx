import { NEED_HEADLINES, type Need } from '@office/core/inbox';
import { subjectPath } from '@office/core/subjects';
import { useLinkTo } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Fact, Section, Tappable, Text } from '@/components';
import { say } from '@/i18n';
import { formatDay, formatDayAndTime } from '@/i18n/dates';
import { inOneLine } from '@/i18n/lines';
import { subjects } from '@/navigation/subjects';

import { useNeeds } from '../hooks/needs';
import { NEED_ACTIONS } from './needActions';

/** More than these would push the notices far out of sight. */
const SHOWN_AT_FIRST = 5;

function NeedCard({ need }: { need: Need }): ReactElement {
  const linkTo = useLinkTo();
  const { kind, title, at, dueDate, parentTitle } = need;
  const when = dueDate ? formatDay(dueDate) : at && formatDayAndTime(at);
  const Action = NEED_ACTIONS[need.need];
  const open = (): void => linkTo(subjectPath(need));

  return (
    <Card>
      <Tappable role="link" onPress={open}>
        <Text color="muted">{say(NEED_HEADLINES[need.need])}</Text>
        <Text variant="strong" color="accentText">
          {title}
        </Text>
        <Fact icon={subjects[kind].icon} text={inOneLine(when, parentTitle)} />
      </Tappable>
      <Action need={need} onOpen={open} />
    </Card>
  );
}

export function NeedsSection(): ReactElement | null {
  const { t } = useTranslation('inbox');
  const [unfolded, setUnfolded] = useState(false);
  const { items = [], count = 0 } = useNeeds() ?? {};
  if (items.length === 0) return null;

  const shown = unfolded ? items : items.slice(0, SHOWN_AT_FIRST);
  return (
    <Section title={t('needs.title', { count })}>
      {shown.map((need) => (
        <NeedCard key={`${need.need} ${need.id}`} need={need} />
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
