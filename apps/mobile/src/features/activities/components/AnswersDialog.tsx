import {
  ANSWER_LIMIT,
  answerErrors,
  fittingAnswers,
  partsOf,
  SignupAnswers,
  type ActivityDetail,
  type Answers,
  type Question,
} from '@office/core/activities';
import { refineWith } from '@office/core/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Choice, showSuccess, Text } from '@/components';
import {
  Field,
  FormDialog,
  TextField,
  useBoundField,
  useCheckedForm,
  type CheckedForm,
} from '@/components/form';

import { useAnsweringStep, type AnsweringStep } from '../hooks/activities';

interface AnswerFieldProps {
  form: CheckedForm<SignupAnswers>;
  question: Question;
  label: string;
}

function ChoicesField({ form, question, label }: AnswerFieldProps): ReactElement {
  const { field, fieldState } = useBoundField({ form, name: `answers.${question.id}`, label });
  const several = question.kind === 'several';
  const chosen = partsOf(field.value).filter((part) => question.choices.includes(part));

  function toggle(choice: string): void {
    if (chosen.includes(choice)) field.onChange(chosen.filter((other) => other !== choice));
    else field.onChange(several ? [...chosen, choice] : choice);
  }

  return (
    <Field label={label} error={fieldState.error?.message}>
      <View role={several ? 'group' : 'radiogroup'} aria-label={label}>
        {question.choices.map((choice) => (
          <Choice
            key={choice}
            role={several ? 'checkbox' : 'radio'}
            label={choice}
            checked={chosen.includes(choice)}
            onChange={() => toggle(choice)}
          />
        ))}
      </View>
    </Field>
  );
}

interface AnswersDialogProps {
  activity: ActivityDetail;
  step: AnsweringStep;
  onClose: () => void;
}

export function AnswersDialog({ activity, step, onClose }: AnswersDialogProps): ReactElement {
  const { t } = useTranslation('activities');
  const { id, questions, myAnswers } = activity;
  const blanks = Object.fromEntries(questions.map((question) => [question.id, '']));
  const { mutateAsync } = useAnsweringStep(id, step);
  // The organizer may change the questions while they are being answered.
  const fitted = ({ answers }: SignupAnswers): Answers => fittingAnswers(questions, answers);
  const form = useCheckedForm<SignupAnswers, ActivityDetail>({
    schema: SignupAnswers.superRefine(
      refineWith((values: SignupAnswers) => answerErrors(questions, fitted(values))),
    ),
    initial: { answers: { ...blanks, ...myAnswers } },
    unsentKey: `answers:${id}`,
    send: (values) => mutateAsync({ answers: fitted(values) }),
    onDone({ standing }) {
      onClose();
      if (step !== 'answer' && standing === 'seated') showSuccess(t('signup.done'));
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('answers.mine')}
      submitLabel={t(`answers.submit.${step}`)}
      onClose={onClose}
    >
      {questions.map((question, index) => {
        const label = question.required
          ? question.text
          : t('answers.optional', { text: question.text });
        return question.kind === 'text' ? (
          <TextField
            key={question.id}
            form={form}
            name={`answers.${question.id}`}
            label={label}
            limit={ANSWER_LIMIT}
            autoFocus={index === 0}
          />
        ) : (
          <ChoicesField key={question.id} form={form} question={question} label={label} />
        );
      })}
      <Text color="muted">{t('answers.readers')}</Text>
    </FormDialog>
  );
}
