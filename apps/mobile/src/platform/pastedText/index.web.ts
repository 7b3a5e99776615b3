import { useEffect, useEffectEvent } from 'react';

import type { UsePastedFormatting } from './types';

/** A code editor's HTML is only its colours, and what is copied there may be Markdown already. */
function copiedHtml({ clipboardData }: ClipboardEvent): string | undefined {
  return clipboardData?.types.includes('vscode-editor-data')
    ? undefined
    : clipboardData?.getData('text/html');
}

export const usePastedFormatting: UsePastedFormatting = (box, onMarkdown) => {
  const take = useEffectEvent(onMarkdown);

  useEffect(() => {
    const area = box.current as unknown as HTMLTextAreaElement;
    const listening = new AbortController();
    function listen({ markdownOf }: typeof import('./markdownOf')): void {
      function onPaste(event: ClipboardEvent): void {
        const html = copiedHtml(event);
        const markdown = html && !area.readOnly && markdownOf(html);
        if (!markdown) return;
        event.preventDefault();
        take(markdown);
      }
      area.addEventListener('paste', onPaste, { signal: listening.signal });
    }
    // Until the converter has loaded, and if it can't, the browser pastes the plain text.
    import(/* webpackChunkName: 'markdownOf' */ './markdownOf').then(listen, () => undefined);
    return () => listening.abort();
  }, [box]);
};
