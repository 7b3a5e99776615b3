import {
  addressesOf,
  AUDIENCE_PARTS,
  buildAudience,
  type Audience,
  type AudiencePart,
  type LimitedAudience,
} from '@office/core/audiences';
import type { SubjectRef } from '@office/core/subjects';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { confirmed } from '@/components';
import { Field, PickerBox, useBoundField, type BoundFieldProps } from '@/components/form';
import { inOneLine } from '@/i18n/lines';

import {
  useAudienceSize,
  useAudienceWords,
  useNames,
  usePreviewAudience,
} from '../hooks/audiences';
import { AudienceSheet } from './AudienceSheet';
import { ChosenChips } from './ChosenChips';
import { useMembership } from './MembershipProvider';

interface NamedChipsProps {
  audience: LimitedAudience;
  onChange: (audience: LimitedAudience) => void;
}

function NamedChips({ audience, onChange }: NamedChipsProps): ReactElement {
  return (
    <ChosenChips
      chosen={useNames(audience.memberIds)(audience)}
      onRemove={(ids) =>
        onChange(buildAudience((part) => audience[part].filter((id) => !ids.includes(id))))
      }
    />
  );
}

/** Asks before an audience shows what colleagues added to a thing to people who could not see it. */
function useWideningConsent(
  ownerId: string,
): (subject: SubjectRef, audience: Audience) => Promise<boolean> {
  const { t } = useTranslation('organization');
  const preview = usePreviewAudience();
  return async (subject, audience) => {
    const { newReaderCount, entryCount, fileCount } = await preview.mutateAsync({
      audience,
      ownerId,
      subject,
    });
    if (entryCount + fileCount === 0) return true;
    const entryKind = subject.kind === 'topic' ? 'post' : 'comment';
    const shown = [
      entryCount > 0 && t(`audience.widening.${entryKind}`, { count: entryCount }),
      fileCount > 0 && t('audience.widening.file', { count: fileCount }),
    ];
    return confirmed({
      title: t('audience.widening.title', { count: newReaderCount }),
      message: shown.filter(Boolean).join(' '),
      action: t('audience.widening.action'),
    });
  };
}

interface AudienceFieldProps<Values extends FieldValues> extends Omit<
  BoundFieldProps<Values>,
  'label'
> {
  label?: string;
  /** What may be named. By default departments, roles and people. */
  parts?: readonly AudiencePart[];
  /** Everyone is not on offer. */
  limitedOnly?: boolean;
  /** Who sees the thing whatever its audience. By default the signed-in member. */
  ownerId?: string;
  /** The stored thing whose audience this is. */
  subject?: SubjectRef;
}

/** Picks who sees a thing, and says how many they are. The form holds an `Audience`. */
export function AudienceField<Values extends FieldValues>(
  props: AudienceFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation('organization');
  const { member } = useMembership();
  const { form, name, hint, limitedOnly, subject } = props;
  const { label = t('audience.label'), parts = AUDIENCE_PARTS, ownerId = member.id } = props;
  const disputed = form.conflicts?.listFor(form.getValues()).find(({ path }) => path === name);
  const sides = [disputed?.mine, disputed?.theirs] as (Audience | undefined)[];
  const describe = useAudienceWords(
    Infinity,
    sides.flatMap((side) => side?.memberIds ?? []),
  );
  const { field, fieldState } = useBoundField({ form, name, label }, describe);
  const audience: Audience = field.value ?? null;
  const [open, setOpen] = useState(false);
  const size = useAudienceSize({ audience, ownerId });
  const consentsTo = useWideningConsent(ownerId);

  async function choose(chosen: Audience): Promise<void> {
    const needsConsent = subject && chosen !== audience;
    const isAccepted = !needsConsent || (await consentsTo(subject, chosen).catch(() => false));
    if (isAccepted) field.onChange(chosen);
    setOpen(false);
  }

  const extent = audience ? (addressesOf(audience).length > 0 ? 'chosen' : 'nobody') : 'everyone';
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PickerBox
        label={label}
        value={inOneLine(
          t(`audience.${extent}`),
          extent !== 'nobody' && size !== undefined && t('people', { count: size }),
        )}
        icon={audience ? 'lock-closed-outline' : 'people-outline'}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {audience && <NamedChips audience={audience} onChange={field.onChange} />}
      {open && (
        <AudienceSheet
          {...{ parts, limitedOnly, ownerId }}
          title={label}
          initial={audience}
          onDone={(chosen) => void choose(chosen)}
        />
      )}
    </Field>
  );
}
