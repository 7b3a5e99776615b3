import { changedFields } from '@office/core/common';
import { useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { RequestFailure } from '@/api/failure';
import { showFailure } from '@/components';
import { i18n } from '@/i18n';

import { rebase } from './origin';
import { useNewerVersion, type Stored } from './useNewerVersion';

interface QuickEditOptions<Values, Thing> {
  /** The thing as its query has it now. */
  stored: Thing;
  valuesOf: (thing: Thing) => Values;
  edit: (changes: Partial<Values> & Stored) => Promise<Thing>;
}

interface QuickEdit<Values> {
  /** With the changes that are still on their way. */
  values: Values;
  isSaving: boolean;
  /** Gives whether the change was stored. If not, the person has been told why. */
  change: (changes: Partial<Values>) => Promise<boolean>;
}

function newer<Thing extends Stored>(one: Thing, other: Thing | undefined): Thing {
  return other && (other.version ?? 0) > (one.version ?? 0) ? other : one;
}

/**
 * Edits that one tap saves, outside any form. They go one at a time, each with the newest version,
 * and are joined with a colleague's. One that would overwrite a change not yet seen is not made.
 */
export function useQuickEdit<Values extends FieldValues, Thing extends Stored>({
  stored,
  valuesOf,
  edit,
}: QuickEditOptions<Values, Thing>): QuickEdit<Values> {
  const newerVersion = useNewerVersion(stored);
  const [saved, setSaved] = useState<Thing>();
  const [unsaved, setUnsaved] = useState<Partial<Values>[]>([]);
  const lastTurn = useRef<Promise<Thing | undefined>>(undefined);
  const shown = saved?.id === stored.id ? newer(stored, saved) : stored;
  const values = unsaved.reduce<Values>((all, each) => ({ ...all, ...each }), valuesOf(shown));

  async function send(changes: Partial<Values>, latest: Thing): Promise<Thing | undefined> {
    const { id, version } = latest;
    const theirs = valuesOf(latest);
    const merged = rebase(
      { values, unanswered: [] },
      { ...values, ...changes },
      { values: theirs },
    );
    if (merged.conflicts.length > 0) return void showFailure(i18n.t('conflict.overtaken'));
    try {
      return await edit({ ...changedFields(theirs, merged.values), id, version });
    } catch (error) {
      return send(changes, await newerVersion(error, version));
    }
  }

  async function takeTurn(changes: Partial<Values>): Promise<Thing | undefined> {
    const before = await lastTurn.current;
    try {
      const thing = await send(changes, before?.id === shown.id ? newer(shown, before) : shown);
      if (thing) setSaved(thing);
      return thing;
    } catch (error) {
      if (!(error instanceof RequestFailure)) throw error;
      return undefined;
    } finally {
      setUnsaved((all) => all.slice(1));
    }
  }

  async function change(changes: Partial<Values>): Promise<boolean> {
    setUnsaved((all) => [...all, changes]);
    lastTurn.current = takeTurn(changes);
    return (await lastTurn.current) !== undefined;
  }

  return { values, isSaving: unsaved.length > 0, change };
}
