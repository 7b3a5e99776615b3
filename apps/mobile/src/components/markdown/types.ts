/** What lets readers find their way in a long text. */
export interface Handbook {
  /** The anchor of the heading to scroll to. */
  openAt?: string;
  /** A search, whose best passage is outlined and scrolled to. */
  match?: string;
  /** The address that opens the text at a heading. It ends with the anchor. */
  linkTo: (anchor: string) => string;
  onCopyLink: (link: string) => unknown;
}

export interface MarkdownProps {
  text: string;
  /** Where under `/api` the picture in `![label](picture:<id>)` is, once it is there. */
  picturePathOf?: (pictureId: string) => string | undefined;
  /** With it, a long text gets contents, and a link beside each heading. */
  handbook?: Handbook;
}

export interface ChangesProps extends Record<'before' | 'after', { title: string; body: string }> {
  /** Compares the words that readers see, unless only the Markdown differs. */
  plain?: boolean;
}
