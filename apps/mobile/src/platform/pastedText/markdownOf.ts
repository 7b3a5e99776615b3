import Turndown from 'turndown';

import { plainHtml } from './plainHtml';

const FORMATTING = 'h1, h2, h3, h4, h5, h6, li, table, a, blockquote, code, [data-marks]';
/** An address or a Windows path, which a backslash would break. */
const LITERAL = /((?:^|\s)(?=\S*(?::\/\/|\\|@))\S+)/;
const WIDEST_SPAN = 50;

const turndown = new Turndown({ headingStyle: 'atx', codeBlockStyle: 'fenced', hr: '---', br: '' });

const escapeWords = turndown.escape.bind(turndown);
turndown.escape = (text) =>
  text
    .split(LITERAL)
    .map((part, index) => (index % 2 ? part : escapeWords(part)))
    .join('');

turndown.addRule('marks', {
  filter: (node) => node.hasAttribute('data-marks'),
  replacement(content, node) {
    const marks = node.getAttribute('data-marks') ?? '';
    return marks + content + [...marks].reverse().join('');
  },
});

// As the toolbar writes them: one space after the marker, and no blank lines between items.
turndown.addRule('listItem', {
  filter: 'li',
  replacement(content, node) {
    const list = node.parentElement as HTMLOListElement;
    const isNumbered = list.tagName === 'OL';
    const marker = isNumbered ? `${list.start + [...list.children].indexOf(node)}. ` : '- ';
    const lines = content.trim().replace(/\n+(?=(-|\d+\.) )/g, '\n');
    return `${marker}${lines.replace(/\n(?!\n)/g, `\n${' '.repeat(marker.length)}`)}\n`;
  },
});

/** Markdown has no merged cells, so the places that one covers stay empty. */
function gridOf({ rows }: HTMLTableElement): string[][] {
  const grid: string[][] = [...rows].map(() => []);
  for (const [top, { cells }] of [...rows].entries()) {
    let left = 0;
    for (const cell of cells) {
      while (grid[top]?.[left] !== undefined) left += 1;
      const text = turndown.turndown(cell).replace(/\s+/g, ' ').replace(/\|/g, '\\|').trim();
      for (const [down, row] of grid.slice(top, top + (cell.rowSpan || 1)).entries()) {
        for (let across = 0; across < Math.min(cell.colSpan, WIDEST_SPAN); across += 1) {
          row[left + across] = down + across === 0 ? text : '';
        }
      }
    }
  }
  return grid;
}

turndown.addRule('table', {
  filter: 'table',
  replacement(_content, node) {
    const table = node as HTMLTableElement;
    const [head = [], ...rows] = gridOf(table);
    const length = rows.reduce((widest, row) => Math.max(widest, row.length), head.length);
    const lines = [head, Array<string>(length).fill('---'), ...rows].map(
      (row) => `| ${Array.from({ length }, (_, index) => row[index] ?? '').join(' | ')} |`,
    );
    return `\n\n${turndown.turndown(table.caption ?? '')}\n\n${lines.join('\n')}\n\n`;
  },
});

/** Copied HTML as Markdown. Nothing if it has no formatting, since its plain text is then better. */
export function markdownOf(html: string): string | undefined {
  const body = plainHtml(html);
  if (!body.querySelector(FORMATTING)) return undefined;
  return turndown
    .turndown(body)
    .replace(/\u00a0/g, ' ')
    .trim();
}
