import { NavigationRouteContext } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { use, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useUnsentKeys } from '@/hooks/useUnsentText';

import type { Stored } from './useNewerVersion';

/**
 * The key under which the device keeps an editor's unsent values. It names the screen, the form's
 * fields, and the thing being edited or the parent of a new one. If an earlier release kept values
 * for the same form with fewer fields, their key is used, so that they are not lost.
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

/** The fields that a key names. A form's own `unsentKey` names none. */
function fieldsIn(key: string): string[] {
  return key.startsWith('[') ? (JSON.parse(key) as [unknown, string[]])[1] : [];
}
