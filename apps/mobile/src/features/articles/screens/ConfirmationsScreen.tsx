import type { Confirmations } from '@office/core/articles';
import { percentOf } from '@office/core/common';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  Card,
  confirmed as isConfirmed,
  Loaded,
  NothingHere,
  ProgressBar,
  Row,
  Section,
  showSuccess,
  Stack,
  Text,
} from '@/components';
import { ProgressRing } from '@/components/charts';
import { Scroll, StackScreen } from '@/components/screen';
import { UNPLACED } from '@/features/organization';
import { formatDayAndTime } from '@/i18n/dates';
import type { ScreenProps } from '@/navigation/routes';
import { layout } from '@/theme';

import { ReadersSheet, type ReaderGroup } from '../components/ReadersSheet';
import { useArticle, useEditArticle } from '../hooks/articles';
import { useConfirmations, useRemind } from '../hooks/confirmations';

interface TallyProps {
  confirmations: Confirmations;
  onOpen: (group: ReaderGroup) => void;
}

function Total({ id, confirmations, onOpen }: TallyProps & { id: string }): ReactElement {
  const { t } = useTranslation('articles');
  const remind = useRemind(id);
  const { asked, confirmed, remindedAt } = confirmations;
  const onSuccess = (): void => showSuccess(t('confirmations.reminded'));

  return (
    <Card>
      <Stack>
        <Row gap="large">
          <ProgressRing percent={percentOf(confirmed, asked)} label={t('everyone')} />
          <Stack fill gap="tiny">
            <Text variant="cardTitle">{t('confirmations.tally', { confirmed, asked })}</Text>
            <Button
              compact
              kind="quiet"
              label={t('confirmations.seeWho')}
              onPress={() => onOpen({ title: t('everyone') })}
            />
          </Stack>
        </Row>
        {confirmed < asked && (
          <Button
            writes
            icon="notifications-outline"
            label={t('confirmations.remind', { count: asked - confirmed })}
            busy={remind.isPending}
            onPress={() => remind.mutate(undefined, { onSuccess })}
          />
        )}
        {remindedAt && (
          <Text variant="meta" centered>
            {t('confirmations.lastReminded', { when: formatDayAndTime(remindedAt) })}
          </Text>
        )}
      </Stack>
    </Card>
  );
}

/** For a change that was saved without asking again, and turns out to matter. */
function OutdatedBanner({ id, count }: { id: string; count: number }): ReactElement {
  const { t } = useTranslation('articles');
  const editArticle = useEditArticle();

  async function askAgain(): Promise<void> {
    const question = {
      title: t('askingAgain.title'),
      message: t('askingAgain.message', { count }),
    };
    if (await isConfirmed({ ...question, action: t('askingAgain.action') })) {
      editArticle.mutate({ id, askAgain: true });
    }
  }

  return (
    <Banner tone="info" icon="time-outline" message={t('confirmations.outdated', { count })}>
      <Button
        compact
        writes
        kind="link"
        label={t('askingAgain.action')}
        busy={editArticle.isPending}
        onPress={askAgain}
      />
    </Banner>
  );
}

function ByDepartment({ confirmations, onOpen }: TallyProps): ReactElement {
  const { t } = useTranslation('articles');
  return (
    <Section title={t('confirmations.byDepartment')}>
      {confirmations.departments.map(({ id, name, asked, confirmed }) => {
        const title = name ?? t('confirmations.noDepartment');
        const departmentId = id ?? UNPLACED;
        return (
          <Card key={departmentId} onPress={() => onOpen({ title, departmentId })}>
            <Row>
              <Text variant="strong" style={layout.fill}>
                {title}
              </Text>
              <Text color="muted">{t('confirmations.share', { confirmed, asked })}</Text>
            </Row>
            <ProgressBar percent={percentOf(confirmed, asked)} label={title} />
          </Card>
        );
      })}
    </Section>
  );
}

export function ConfirmationsScreen({ route }: ScreenProps<'Confirmations'>): ReactElement {
  const { t } = useTranslation('articles');
  const { id } = route.params;
  const { data: article } = useArticle(id);
  const [group, setGroup] = useState<ReaderGroup>();

  return (
    <StackScreen title={t('confirmations.title')}>
      <Scroll>
        <Loaded query={useConfirmations(id)}>
          {(confirmations) =>
            confirmations.asked === 0 ? (
              <NothingHere
                icon="checkmark-done-outline"
                title={t('confirmations.nobody')}
                hint={t('confirmations.nobodyHint')}
              />
            ) : (
              <>
                <Text variant="cardTitle" color="accentText">
                  {article?.title}
                </Text>
                <Total id={id} confirmations={confirmations} onOpen={setGroup} />
                {confirmations.outdated > 0 && (
                  <OutdatedBanner id={id} count={confirmations.outdated} />
                )}
                <ByDepartment confirmations={confirmations} onOpen={setGroup} />
              </>
            )
          }
        </Loaded>
      </Scroll>
      {group && <ReadersSheet {...group} articleId={id} onClose={() => setGroup(undefined)} />}
    </StackScreen>
  );
}
