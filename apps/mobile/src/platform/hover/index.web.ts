// The page's stylesheet acts on these marks, so that hovering draws no component again.

/** Marks a row. Under a mouse, its `rowActions` show only while it is hovered or has the focus. */
export const revealsActions = { dataSet: { revealsActions: '' } };

/** Marks a row's button, or a view that holds several. */
export const rowActions = { dataSet: { rowActions: '' } };

const WORD = /\p{L}{2}/u;
const ICON_GLYPHS = /\p{Private_Use}/gu;

/** Names a button that shows no word, and spells out a line that is cut short. */
function offerTooltip({ target }: PointerEvent): void {
  if (!(target instanceof HTMLElement)) return;
  const button = target.closest('button');
  if (button?.ariaLabel && !WORD.test(button.textContent)) {
    button.title = button.ariaLabel;
  } else if (getComputedStyle(target).textOverflow === 'ellipsis') {
    const isCut = target.scrollWidth > target.clientWidth;
    target.title = isCut ? target.textContent.replace(ICON_GLYPHS, '').trim() : '';
  }
}

// React Native's views take no `title`.
window.addEventListener('pointerover', offerTooltip);
