import type { Person } from '@office/core/organization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, Loaded, Section, showSuccess, Text } from '@/components';
import { DetailTitle, Footer, Scroll } from '@/components/screen';
import {
  AdministrationScreen,
  ColleaguePicker,
  useInvite,
  useMember,
  useMembership,
} from '@/features/organization';
import type { ScreenProps } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useWhenInView } from '@/navigation/useWhenInView';
import { Consequence, HandoverCounts, hasAnything } from '../components/Consequences';
import { useHandover, useRemoveMember } from '../hooks/offboarding';

interface RemovalProps {
  leaver: Person;
  busy: boolean;
  onRemove: (leaver: Person, successor: Person) => void;
}

function Removal({ leaver, busy, onRemove }: RemovalProps): ReactElement {
  const { t } = useTranslation('offboarding');
  const [successor, setSuccessor] = useState<Person>(useMembership().member);
  const { id, displayName: name } = leaver;
  const { data: invite } = useInvite();
  const handover = useHandover(id);

  return (
    <>
      <Scroll>
        <DetailTitle>{t('removal.title', { name })}</DetailTitle>
        <Card>
          <Consequence icon="log-out-outline" text={t('removal.access')} />
          <Consequence icon="chatbubbles-outline" text={t('removal.content')} />
          <Consequence icon="arrow-undo-outline" text={t('removal.undo')} />
        </Card>
        {invite && <Banner icon="key-outline" message={t('removal.invite')} />}
        <Section title={t('handover.title')}>
          <Loaded query={handover}>
            {(counts) =>
              hasAnything(counts) ? (
                <>
                  <Card>
                    <HandoverCounts handover={counts} />
                  </Card>
                  <ColleaguePicker
                    label={t('removal.successor')}
                    hint={t('handover.rule', { name: successor.displayName })}
                    chosen={successor}
                    without={[id]}
                    onChoose={setSuccessor}
                  />
                </>
              ) : (
                <Text color="muted">{t('handover.nothing')}</Text>
              )
            }
          </Loaded>
        </Section>
      </Scroll>
      <Footer>
        <Button
          writes
          kind="destructive"
          label={t('removal.action')}
          disabled={!handover.isSuccess}
          busy={busy}
          onPress={() => onRemove(leaver, successor)}
        />
      </Footer>
    </>
  );
}

export function RemoveMemberScreen({ route }: ScreenProps<'RemoveMember'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation('offboarding');
  const navigation = useAppNavigation();
  const whenInView = useWhenInView();
  const removeMember = useRemoveMember(id);

  function remove({ displayName: name }: Person, successor: Person): void {
    removeMember.mutate(successor.id, {
      onSuccess() {
        showSuccess(t('removal.done', { name }));
        whenInView(() => navigation.popTo('Organization'));
      },
    });
  }

  return (
    <AdministrationScreen>
      <Loaded query={useMember(id)}>
        {(leaver) => (
          <Removal
            leaver={leaver}
            busy={removeMember.isPending || removeMember.isSuccess}
            onRemove={remove}
          />
        )}
      </Loaded>
    </AdministrationScreen>
  );
}
