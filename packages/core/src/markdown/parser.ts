import MarkdownIt from 'markdown-it';
import cjkFriendly from 'markdown-it-cjk-friendly';

import { direction } from './direction';
import { anchors } from './headings';
import { DEPTH_LIMIT, limits } from './limits';
import { windowsPaths } from './windowsPaths';

/** The one dialect, for the reader and for search. HTML is text, and no input is too much to draw. */
export const markdown = new MarkdownIt({ html: false, linkify: true, maxNesting: 2 * DEPTH_LIMIT })
  .use(cjkFriendly)
  .use(windowsPaths)
  .use(limits)
  .use(direction)
  .use(anchors);
