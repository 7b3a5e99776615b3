import { NewActivity, type ActivityDetail } from '@office/core/activities';
import { DAY, shiftInstant } from '@office/core/common';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Choice, Section } from '@/components';
import {
  FormScreen,
  InstantField,
  TextField,
  useEditor,
  type CheckedForm,
} from '@/components/form';
import { DescriptionField, LocationField, SpanFields, TitleField } from '@/features/schedule';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useGoBack } from '@/navigation/useGoBack';

import { valuesOfActivity } from '../activityValues';
import { useCreateActivity, useEditActivity } from '../hooks/activities';
import { TemplateFields } from './TemplateFields';

function SignupFields({ form }: { form: CheckedForm<NewActivity> }): ReactElement {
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

  function moveDeadline(distance: number): void {
    const deadline = form.getValues('signupDeadline');
    if (deadline) {
      form.setValue('signupDeadline', shiftInstant(deadline, distance), { shouldDirty: true });
    }
  }

  return (
    <FormScreen form={form} title={title}>
      {stored && stored.signupCount > 0 && (
        <Banner tone="info" message={t('editor.reach', { count: stored.signupCount })} />
      )}
      <TitleField form={form} name="title" />
      <SpanFields form={form} start="startAt" end="endAt" onMove={moveDeadline} />
      <LocationField form={form} name="place" label={t('fields.place')} />
      <DescriptionField form={form} name="description" />
      <SignupFields form={form} />
      <TemplateFields form={form} />
    </FormScreen>
  );
}
