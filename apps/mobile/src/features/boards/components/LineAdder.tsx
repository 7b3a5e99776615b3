import { text } from '@office/core/common';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components';
import { TextField, useEditor } from '@/components/form';

import { InPlaceForm } from './InPlaceForm';

interface LineAdderProps<Thing> {
  /** Names where the lines go, so that each place keeps its own unsent one. */
  placeId: string;
  label: string;
  compact?: boolean;
  fieldLabel: string;
  limit: number;
  lineOf: (thing: Thing) => string;
  create: (id: string, line: string) => Promise<Thing>;
  edit: (id: string, line: string | undefined) => Promise<Thing>;
  onAdded?: (id: string) => void;
}

function LineForm<Thing extends { id: string }>({
  placeId,
  fieldLabel,
  limit,
  lineOf,
  create,
  edit,
  onAdded,
  onClose,
}: LineAdderProps<Thing> & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['boards', 'common']);
  const form = useEditor({
    unsentKey: `line:${placeId}`,
    schema: z.object({ line: text(1, limit) }),
    initial: { line: '' },
    valuesOf: (thing: Thing) => ({ line: lineOf(thing) }),
    create: ({ id, line }) => create(id, line),
    edit: ({ id, line }) => edit(id, line),
    onDone(thing) {
      // What was typed while this line was being saved is the start of the next.
      const line = form.getValues('line').replace(lineOf(thing), '').trimStart();
      form.reset({ line }, { keepDefaultValues: true });
      onAdded?.(thing.id);
    },
  });

  return (
    <InPlaceForm
      form={form}
      submitLabel={t('add')}
      closeLabel={t('common:close')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="line"
        label={fieldLabel}
        limit={limit}
        autoFocus
        blurOnSubmit={false}
        enterKeyHint="next"
      />
    </InPlaceForm>
  );
}

/** Adds things that are one line of text, one after another, without leaving the box. */
export function LineAdder<Thing extends { id: string }>(
  props: LineAdderProps<Thing>,
): ReactElement {
  const [open, setOpen] = useState(false);
  return open ? (
    <LineForm {...props} onClose={() => setOpen(false)} />
  ) : (
    <Button
      writes
      compact={props.compact}
      kind="quiet"
      icon="add"
      label={props.label}
      onPress={() => setOpen(true)}
    />
  );
}
