import { NavigationRouteContext } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { use, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useUnsentKeys } from '@/hooks/useUnsentText';

import type { Stored } from './useNewerVersion';

/**
 * Names an editor's unsent values: by its screen, its fields and its thing, or for a new thing, what
 * it goes into. Values that were kept before the form gained fields stay under their own name.
 */
export function useEditorKey(stored: Stored | undefined, initial: FieldValues): string {
  const route = use(NavigationRouteContext);
  const keptKeys = useUnsentKeys('form:');
  const params: { id?: string } = { ...route?.params };
  const subject = stored ? [stored.id, params] : params.id;
  const keyFor = (fields: string[]): string => hashKey([route?.name, fields, subject]);

  const [key] = useState(() => {
    const fields = Object.keys(initial).sort();
    const isOwn = (kept: string): boolean =>
      kept === keyFor(fields.filter((field) => fieldsIn(kept).includes(field)));
    return keptKeys().find(isOwn) ?? keyFor(fields);
  });
  return key;
}

/** A form that names itself has a key of another shape. */
function fieldsIn(key: string): string[] {
  return key.startsWith('[') ? (JSON.parse(key) as [unknown, string[]])[1] : [];
}
