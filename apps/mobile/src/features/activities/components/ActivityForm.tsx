import { NewActivity, type ActivityDetail } from '@office/core/activities';
import {
  DAY,
  DESCRIPTION_LIMIT,
  shiftInstant,
  TITLE_LIMIT,
  type Instant,
} from '@office/core/common';
import { LOCATION_LIMIT } from '@office/core/schedule';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Choice, Section } from '@/components/common';
import {
  FormScreen,
  InstantField,
  TextField,
  useEditor,
  type CheckedForm,
} from '@/components/form';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useGoBack } from '@/navigation/useGoBack';

import { valuesOfActivity } from '../formValues';
import { useCreateActivity, useEditActivity } from '../hooks/activities';
import { TemplateFields } from './TemplateFields';

interface FieldsProps {
  form: CheckedForm<NewActivity>;
}

/** The end and the deadline keep their distance from a start that is moved. */
function TimeFields({ form }: FieldsProps): ReactElement {
  const { t } = useTranslation('activities');
  const startAt = useWatch({ control: form.control, name: 'startAt' });
  const [lastStart, setLastStart] = useState(startAt);
  if (startAt && startAt !== lastStart) setLastStart(startAt);

  function follow(moved: Instant): void {
    const distance = Date.parse(moved) - Date.parse(lastStart || moved);
    for (const name of ['endAt', 'signupDeadline'] as const) {
      const instant = form.getValues(name);
      if (instant) form.setValue(name, shiftInstant(instant, distance), { shouldDirty: true });
    }
  }

  return (
    <>
      <InstantField form={form} name="startAt" label={t('fields.start')} onChange={follow} />
      <InstantField form={form} name="endAt" label={t('fields.end')} />
    </>
  );
}

function SignupFields({ form }: FieldsProps): ReactElement {
  const { t } = useTranslation('activities');
  const closesEarly = useWatch({ control: form.control, name: 'signupDeadline' }) !== null;

  function closeEarly(wanted: boolean): void {
    const startAt = form.getValues('startAt');
    const dayBefore = startAt && shiftInstant(startAt, -DAY);
    form.setValue('signupDeadline', wanted ? dayBefore : null, { shouldDirty: true });
    form.clearErrors('signupDeadline');
  }

  return (
    <Section title={t('editor.signup')}>
      <TextField
        form={form}
        name="capacity"
        label={t('fields.capacity')}
        hint={t('fields.capacityHint')}
        numeric
      />
      <Choice
        role="switch"
        label={t('fields.closesEarly')}
        checked={closesEarly}
        onChange={closeEarly}
      />
      {closesEarly && (
        <InstantField form={form} name="signupDeadline" label={t('fields.deadline')} />
      )}
    </Section>
  );
}

interface ActivityFormProps {
  title: string;
  initial: NewActivity;
  stored?: ActivityDetail;
}

export function ActivityForm({ title, initial, stored }: ActivityFormProps): ReactElement {
  const { t } = useTranslation('activities');
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const form = useEditor({
    schema: NewActivity,
    initial,
    stored,
    valuesOf: valuesOfActivity,
    create: useCreateActivity().mutateAsync,
    edit: useEditActivity().mutateAsync,
    onDone: ({ id }) => (stored ? goBack() : navigation.replace('Activity', { id })),
  });

  return (
    <FormScreen form={form} title={title}>
      {stored && stored.signupCount > 0 && (
        <Banner tone="info" message={t('editor.reach', { count: stored.signupCount })} />
      )}
      <TextField
        form={form}
        name="title"
        label={t('fields.title')}
        limit={TITLE_LIMIT}
        autoFocus={!initial.title}
      />
      <TimeFields form={form} />
      <TextField form={form} name="place" label={t('fields.place')} limit={LOCATION_LIMIT} />
      <TextField
        form={form}
        name="description"
        label={t('fields.description')}
        limit={DESCRIPTION_LIMIT}
        multiline
      />
      <SignupFields form={form} />
      <TemplateFields form={form} />
    </FormScreen>
  );
}
