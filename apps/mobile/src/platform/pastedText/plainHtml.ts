const NOT_TEXT = 'style, script, template, xml, img, svg, video, iframe, button, select, [hidden]';
const STYLING = 'span, font, b, strong, i, em, u, s, strike, del';
const OPENS = /^(https?|mailto|tel):/i;

/** What says that a text has a mark. Of those around a text, the nearest that says anything counts. */
const MARKS = [
  { mark: '~~', tags: /^(S|STRIKE|DEL)$/, style: 'textDecorationLine', isOn: /line-through/ },
  { mark: '**', tags: /^(B|STRONG)$/, style: 'fontWeight', isOn: /bold|[6-9]00/ },
  { mark: '*', tags: /^(I|EM)$/, style: 'fontStyle', isOn: /italic|oblique/ },
] as const;

function all(root: Element, selector: string): HTMLElement[] {
  return [...root.querySelectorAll<HTMLElement>(selector)];
}

function unwrap(element: Element): void {
  element.replaceWith(...element.childNodes);
}

function rename(element: Element, tag: string): HTMLElement {
  const renamed = element.ownerDocument.createElement(tag);
  renamed.append(...element.childNodes);
  element.replaceWith(renamed);
  return renamed;
}

/** Word has no lists: it writes paragraphs, each with its level and its bullet or number. */
function buildWordLists(body: HTMLElement): void {
  let lists: HTMLElement[] = [];
  for (const marker of all(body, 'p [style*="mso-list"][style*="Ignore"]')) {
    const paragraph = marker.closest('p') as HTMLElement;
    const label = marker.textContent.trim();
    const tag = /^\(?[\p{L}\p{N}.]+[.)、]$|^[\d.]+$/u.test(label) ? 'OL' : 'UL';
    if (paragraph.previousElementSibling !== lists[0]) lists = [];
    const level = Number(/level(\d)/.exec(paragraph.getAttribute('style') ?? '')?.[1] ?? 1);
    const depth = Math.min(level - 1, lists.length);

    let list = lists[depth];
    if (list?.tagName !== tag) {
      list = body.ownerDocument.createElement(tag);
      list.setAttribute('start', /(\d+)\D*$/.exec(label)?.[1] ?? '1');
      if (depth > 0) lists[depth - 1]?.lastElementChild?.append(list);
      else paragraph.before(list);
    }
    lists = [...lists.slice(0, depth), list];
    marker.remove();
    list.append(rename(paragraph, 'li'));
  }
}

function marksOf(text: Node): string {
  const marks = MARKS.filter(({ tags, style, isOn }) => {
    for (let around = text.parentElement; around; around = around.parentElement) {
      if (around.style[style]) return isOn.test(around.style[style]);
      if (tags.test(around.tagName)) return true;
    }
    return false;
  });
  return marks.map(({ mark }) => mark).join('');
}

/** Leaves one `<mark>` around each run of bold, italic or struck text, however it was styled and split. */
function gatherMarks(body: HTMLElement): void {
  const texts = [body, ...all(body, '*')]
    .filter((element) => !element.closest('h1, h2, h3, h4, h5, h6, th, pre, code'))
    .flatMap((element) => [...element.childNodes])
    .filter(({ nodeType }) => nodeType === Node.TEXT_NODE)
    .map((text) => ({ text, marks: marksOf(text) }));
  for (const { text, marks } of texts.filter(({ marks }) => marks)) {
    const run = body.ownerDocument.createElement('mark');
    run.dataset.marks = marks;
    text.replaceWith(run);
    run.append(text);
  }
  all(body, STYLING).forEach(unwrap);

  for (const run of all(body, '[data-marks]')) {
    const before = run.previousSibling as HTMLElement | null;
    if (!before?.dataset || before.dataset.marks !== run.dataset.marks) continue;
    before.append(...run.childNodes);
    run.remove();
  }
  all(body, '[data-marks]')
    .filter((run) => !run.textContent.trim())
    .forEach(unwrap);
}

/** Pages and mails are laid out with tables, and one copied cell comes in a table too. */
function dropLayoutTables(body: HTMLElement): void {
  const isLayout = (table: Element): boolean =>
    table.matches('[role=presentation]') ||
    table.querySelector('table') !== null ||
    table.querySelectorAll('td, th').length < 2;
  for (const table of all(body, 'table').filter(isLayout) as HTMLTableElement[]) {
    const cells = [...table.rows].flatMap((row) => [...row.cells]);
    table.replaceWith(...cells.map((cell) => rename(cell, 'div')));
  }
}

/** Copied HTML in the ordinary elements, whichever program wrote it. Nothing in it loads or runs. */
export function plainHtml(html: string): HTMLElement {
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  for (const element of all(body, NOT_TEXT)) element.remove();
  buildWordLists(body);
  // Google Docs puts a list beside the item that it belongs to.
  for (const list of all(body, 'li ~ ul, li ~ ol')) list.previousElementSibling?.append(list);
  for (const heading of all(body, 'p.MsoTitle, [role=heading]')) {
    rename(heading, `h${/^[1-6]$/.exec(heading.getAttribute('aria-level') ?? '')?.[0] ?? 1}`);
  }
  all(body, 'a')
    .filter((link) => !OPENS.test(link.getAttribute('href') ?? '') || !link.textContent.trim())
    .forEach(unwrap);
  gatherMarks(body);
  dropLayoutTables(body);
  body.normalize();
  return body;
}
