import { NewStep, STEP_TEXT_LIMIT, type Step, type Task } from '@office/core/boards';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionMenu, Banner, Choice, Row, Section, showSuccess, Text } from '@/components';
import { InPlaceForm, LineAdder, TextField, useEditor, type CheckedForm } from '@/components/form';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { revealsActions, rowActions } from '@/platform/hover';
import { layout } from '@/theme';

import { useAddStep, useEditStep, useMakeTaskOfStep, useRemoveStep } from '../hooks/checklist';

interface StepProps {
  task: Task;
  step: Step;
}

const valuesOf = ({ text }: Step): NewStep => ({ text });

/** It stays open when a colleague removes the step, and saving then adds the step again. */
function StepEditor({ task, step, onClose }: StepProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('boards');
  const addStep = useAddStep(task.id);
  const editStep = useEditStep(task.id);
  const isRemoved = !task.checklist.includes(step);
  const form: CheckedForm<NewStep> = useEditor({
    schema: NewStep,
    initial: valuesOf(step),
    stored: step,
    valuesOf,
    edit: (changes) =>
      isRemoved
        ? addStep.mutateAsync({ ...form.getValues(), id: step.id })
        : editStep.mutateAsync(changes),
    onDone: onClose,
  });
  return (
    <InPlaceForm
      form={form}
      submitLabel={isRemoved ? t('stranded.addStep') : undefined}
      onClose={onClose}
    >
      {isRemoved && <Banner icon="alert-circle-outline" message={t('stranded.step')} />}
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

function StepMenu({ task, step, onReword }: StepProps & { onReword: () => void }): ReactElement {
  const { t } = useTranslation('boards');
  const navigation = useAppNavigation();
  const editStep = useEditStep(task.id);
  const removeStep = useRemoveStep(task.id);
  const { id, text } = step;
  const open = { label: t('checklist.open'), onPress: () => navigation.push('Task', { id }) };
  const makeTask = useMakeTaskOfStep(task, () => showSuccess(t('checklist.madeTask'), open));
  const index = task.checklist.indexOf(step);

  return (
    <ActionMenu
      label={t('checklist.menu', { text })}
      actions={[
        { icon: 'pencil', label: t('checklist.reword'), writes: true, onPress: onReword },
        index > 0 && {
          icon: 'arrow-up',
          label: t('checklist.up'),
          writes: true,
          onPress: () => editStep.mutate({ id, position: index - 1 }),
        },
        index < task.checklist.length - 1 && {
          icon: 'arrow-down',
          label: t('checklist.down'),
          writes: true,
          onPress: () => editStep.mutate({ id, position: index + 1 }),
        },
        {
          icon: 'albums-outline',
          label: t('checklist.makeTask'),
          writes: true,
          onPress: () => makeTask.mutate(id),
        },
        {
          icon: 'trash-outline',
          label: t('checklist.remove'),
          destructive: true,
          writes: true,
          onPress: () => removeStep.mutate(id),
        },
      ]}
    />
  );
}

function StepRow(props: StepProps & { onReword: () => void }): ReactElement {
  const { task, step } = props;
  const tick = useEditStep(task.id);
  return (
    <Row {...revealsActions}>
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
        <View {...rowActions}>
          <StepMenu {...props} />
        </View>
      )}
    </Row>
  );
}

export function Checklist({ task }: { task: Task }): ReactElement | null {
  const { t } = useTranslation('boards');
  const addStep = useAddStep(task.id);
  /** The steps whose editors are open, as they were when those opened. */
  const [reworded, setReworded] = useState<Step[]>([]);
  const { checklist } = task;
  const isListed = (id: string): boolean => checklist.some((step) => step.id === id);
  const steps = [...checklist, ...reworded.filter(({ id }) => !isListed(id))];
  const tally = { doneCount: checklist.filter(({ done }) => done).length, count: checklist.length };
  if (steps.length === 0 && !task.can.edit) return null;

  return (
    <Section
      title={t('checklist.title')}
      action={tally.count > 0 && <Text variant="meta">{t('checklist.tally', tally)}</Text>}
    >
      <View>
        {steps.map((step) =>
          reworded.some(({ id }) => id === step.id) ? (
            <StepEditor
              key={step.id}
              task={task}
              step={step}
              onClose={() => setReworded((open) => open.filter(({ id }) => id !== step.id))}
            />
          ) : (
            <StepRow
              key={step.id}
              task={task}
              step={step}
              onReword={() => setReworded((open) => [...open, step])}
            />
          ),
        )}
        {task.can.edit && (
          <LineAdder
            compact
            placeId={task.id}
            label={t('checklist.add')}
            fieldLabel={t('checklist.new')}
            limit={STEP_TEXT_LIMIT}
            add={addStep.mutateAsync}
            isListed={isListed}
          />
        )}
      </View>
    </Section>
  );
}
