import {
  earlyDeadline,
  movedDeadline,
  NewActivity,
  type ActivityDetail,
} from '@office/core/activities';
import { shiftInstant } from '@office/core/common';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { failedWith } from '@/api/failure';
import { Banner, Choice, confirmed, hideFailure, NothingHere, Section } from '@/components';
import {
  FormScreen,
  InstantField,
  NotSent,
  TextField,
  useCaption,
  useEditor,
  type CheckedForm,
} from '@/components/form';
import { StackScreen } from '@/components/screen';
import { Files, usePendingFiles } from '@/features/files';
import { AudienceField, useHolds } from '@/features/organization';
import {
  DescriptionField,
  LocationField,
  RoomField,
  SpanFields,
  TitleField,
} from '@/features/schedule';
import { deviceZone, formatDayAndTime } from '@/i18n/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useGoBack } from '@/navigation/useGoBack';

import { valuesOfActivity } from '../activityValues';
import { useCreateActivity, useEditActivity } from '../hooks/activities';
import { activitiesService } from '../services/activities';
import { QuestionFields } from './QuestionFields';
import { TemplateFields } from './TemplateFields';

function SignupFields({ form }: { form: CheckedForm<NewActivity> }): ReactElement {
  const { t } = useTranslation('activities');
  const closesEarly = useWatch({ control: form.control, name: 'signupDeadline' }) !== null;
  useCaption(form, 'signupDeadline', {
    label: t('fields.deadline'),
    describe: (deadline: string | null) => (deadline ? formatDayAndTime(deadline) : undefined),
  });

  function closeEarly(wanted: boolean): void {
    const startAt = form.getValues('startAt');
    const offered = startAt && earlyDeadline(startAt, deviceZone, new Date().toISOString());
    form.setValue('signupDeadline', wanted ? offered : null, { shouldDirty: true });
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

function ActivityRoomField({
  form,
  id,
}: {
  form: CheckedForm<NewActivity>;
  id?: string;
}): ReactElement {
  const [startAt, endAt, capacity] = useWatch({
    control: form.control,
    name: ['startAt', 'endAt', 'capacity'],
  });
  const wanted = { startAt, endAt, timeZone: deviceZone, exceptIds: id ? [id] : [] };
  return <RoomField form={form} name="roomId" wanted={wanted} headCount={Number(capacity) || 1} />;
}

interface ActivityFormProps {
  title: string;
  initial: NewActivity;
  stored?: ActivityDetail;
}

function Editor({ title, initial, stored }: ActivityFormProps): ReactElement {
  const { t } = useTranslation('activities');
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const createActivity = useCreateActivity();
  const editActivity = useEditActivity();
  const files = usePendingFiles();

  /** A mistyped year would end the activity at once. */
  async function askIfPast({ endAt }: Partial<NewActivity>): Promise<void> {
    if (!endAt || Date.parse(endAt) > Date.now()) return;
    const isSure = await confirmed({
      title: t('editor.past.title'),
      message: t('editor.past.message', { when: formatDayAndTime(endAt) }),
      action: t('editor.past.action'),
    });
    if (!isSure) throw new NotSent();
  }

  /** Only the server knows of an answer that has just come in, so it says when to ask. */
  async function saveChanges(
    changes: Partial<NewActivity> & { id: string },
  ): Promise<ActivityDetail> {
    try {
      return await editActivity.mutateAsync({ ...changes, keepAnswers: true });
    } catch (error) {
      if (!failedWith(error, 'has_answers')) throw error;
      hideFailure();
      const isSure = await confirmed({
        title: t('questions.erasing.title'),
        message: (error as Error).message,
        action: t('questions.erasing.action'),
        destructive: true,
      });
      if (!isSure) throw new NotSent();
      return editActivity.mutateAsync(changes);
    }
  }

  const form = useEditor({
    schema: NewActivity,
    initial,
    stored,
    valuesOf: valuesOfActivity,
    savesOnEnter: false,
    create: (values) => askIfPast(values).then(() => createActivity.mutateAsync(values)),
    find: (id) => activitiesService.get({ params: { id } }),
    edit: (changes) => askIfPast(changes).then(() => saveChanges(changes)),
    onDone({ id }) {
      files.attachTo({ kind: 'activity', id });
      if (stored) goBack();
      else navigation.replace('Activity', { id });
    },
  });

  function moveDeadline(distance: number): void {
    const [deadline, to] = form.getValues(['signupDeadline', 'startAt']);
    if (!deadline) return;
    const moved = movedDeadline(deadline, { from: shiftInstant(to, -distance), to }, deviceZone);
    form.setValue('signupDeadline', moved, { shouldDirty: true });
  }

  return (
    <FormScreen form={form} title={title} holdsMore={files.count > 0}>
      {stored && stored.signupCount > 0 && (
        <Banner tone="info" message={t('editor.reach', { count: stored.signupCount })} />
      )}
      <TitleField form={form} name="title" />
      <SpanFields form={form} start="startAt" end="endAt" onMove={moveDeadline} />
      <LocationField form={form} name="place" label={t('fields.place')} />
      <ActivityRoomField form={form} id={stored?.id} />
      <DescriptionField form={form} name="description" />
      <Files kind="activity" thing={stored} pending={files} />
      <AudienceField
        form={form}
        name="audience"
        ownerId={stored?.organizerId}
        subject={stored && { kind: 'activity', id: stored.id }}
      />
      <SignupFields form={form} />
      <QuestionFields form={form} />
      <TemplateFields form={form} />
    </FormScreen>
  );
}

/** Whoever reaches the form by its URL, and may not use it, is told why. */
export function ActivityForm(props: ActivityFormProps): ReactElement {
  const { t } = useTranslation('activities');
  const isOrganizer = useHolds('organize_activity');
  const { stored } = props;
  if (stored ? stored.can.edit : isOrganizer) {
    return <Editor {...props} />;
  }
  return (
    <StackScreen>
      <NothingHere
        icon="lock-closed-outline"
        title={t('editor.notAllowed.title')}
        hint={t(stored ? 'editor.notAllowed.edit' : 'editor.notAllowed.new')}
      />
    </StackScreen>
  );
}
