import { useLayoutEffect } from 'react';

import { i18n } from '@/i18n';

import type { Caption } from './useCheckedForm';

type Captions = Map<string, Caption>;

/** Says how a conflict speaks of a field. `useBoundField` does it for a field that has a control. */
export function useCaption(
  { captions }: { captions: Captions },
  name: string,
  caption: Caption,
): void {
  useLayoutEffect(() => void captions.set(name, caption));
}

/** The label of the field at a path, or of the nearest one that holds it. */
export function labelAt(captions: Captions, path: string): string {
  if (!path) return i18n.t('conflict.otherField');
  return captions.get(path)?.label ?? labelAt(captions, path.replace(/\.?[^.]*$/, ''));
}

function plainWords(value: unknown): string {
  if (typeof value === 'string' || typeof value === 'number') return String(value);
  if (typeof value === 'boolean') return i18n.t(value ? 'conflict.on' : 'conflict.off');
  const parts = Object.entries(value ?? {}).filter(([name]) => name !== 'id');
  return parts.flatMap(([, part]) => plainWords(part) || []).join(', ');
}

/** A value of the field at a path, in words. */
export function wordsAt(captions: Captions, path: string, value: unknown): string {
  if (value === undefined) return i18n.t('conflict.removed');
  const describe = captions.get(path)?.describe ?? plainWords;
  return describe(value as never) || i18n.t('conflict.blank');
}
