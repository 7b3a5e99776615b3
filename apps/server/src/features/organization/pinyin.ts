import { createRequire } from 'node:module';

import type * as Pinyin from 'pinyin-pro';

const CHINESE_NAMES = /\p{Script=Han}+/gu;
const load = createRequire(import.meta.url);

/** How a name in Chinese characters is typed in Latin letters: in full, and by its initials. */
export function pinyinOf(name: string): string[] {
  return (name.match(CHINESE_NAMES) ?? []).flatMap((characters) => {
    // Its dictionary is large, and most companies never need it.
    const { pinyin } = load('pinyin-pro') as typeof Pinyin;
    const syllables = pinyin(characters, { type: 'array', toneType: 'none', surname: 'head' });
    const [full, initials] = [syllables.join(''), syllables.map(([first]) => first).join('')];
    // Input methods take `v` for `ü`.
    return [...new Set([full, full.replaceAll('ü', 'v'), initials])];
  });
}
