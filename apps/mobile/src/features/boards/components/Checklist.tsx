import { NewStep, STEP_TEXT_LIMIT, type Step, type Task } from '@office/core/boards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionMenu, Choice, Row, Section, Text } from '@/components';
import { InPlaceForm, LineAdder, TextField, useEditor } from '@/components/form';
import { layout } from '@/theme';

import { useAddStep, useEditStep, useRemoveStep } from '../hooks/checklist';

interface StepProps {
  task: Task;
  step: Step;
}

const valuesOf = ({ text }: Step): NewStep => ({ text });

function StepEditor({ task, step, onClose }: StepProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('boards');
  const form = useEditor({
    schema: NewStep,
    initial: valuesOf(step),
    stored: step,
    valuesOf,
    edit: useEditStep(task.id).mutateAsync,
    onDone: onClose,
  });
  return (
    <InPlaceForm form={form} onClose={onClose}>
      <TextField
        form={form}
        name="text"
        label={t('checklist.step')}
        limit={STEP_TEXT_LIMIT}
        autoFocus
      />
    </InPlaceForm>
  );
}

function StepRow({ task, step }: StepProps): ReactElement {
  const { t } = useTranslation('boards');
  const [rewording, setRewording] = useState(false);
  const tick = useEditStep(task.id);
  const removeStep = useRemoveStep(task.id);
  if (rewording) return <StepEditor task={task} step={step} onClose={() => setRewording(false)} />;

  return (
    <Row>
      <View style={layout.fill}>
        <Choice
          writes
          role="checkbox"
          label={step.text}
          checked={tick.isPending ? Boolean(tick.variables.done) : step.done}
          disabled={!task.can.edit}
          onChange={(done) => tick.mutate({ id: step.id, done })}
        />
      </View>
      {task.can.edit && (
        <ActionMenu
          label={t('checklist.menu', { text: step.text })}
          actions={[
            {
              icon: 'pencil',
              label: t('checklist.reword'),
              writes: true,
              onPress: () => setRewording(true),
            },
            {
              icon: 'trash-outline',
              label: t('checklist.remove'),
              destructive: true,
              writes: true,
              onPress: () => removeStep.mutate(step.id),
            },
          ]}
        />
      )}
    </Row>
  );
}

export function Checklist({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation('boards');
  const addStep = useAddStep(task.id);
  const { checklist } = task;
  const tally = { doneCount: checklist.filter(({ done }) => done).length, count: checklist.length };
  if (tally.count === 0 && !task.can.edit) return null;

  return (
    <Section
      title={t('checklist.title')}
      action={tally.count > 0 && <Text variant="meta">{t('checklist.tally', tally)}</Text>}
    >
      <View>
        {checklist.map((step) => (
          <StepRow key={step.id} task={task} step={step} />
        ))}
        {task.can.edit && (
          <LineAdder
            compact
            placeId={task.id}
            label={t('checklist.add')}
            fieldLabel={t('checklist.new')}
            limit={STEP_TEXT_LIMIT}
            add={addStep.mutateAsync}
            isListed={(id) => checklist.some((step) => step.id === id)}
          />
        )}
      </View>
    </Section>
  );
}
