export interface MarkdownProps {
  text: string;
  /** Where under `/api` the picture in `![label](picture:<id>)` is. Without it, none loads. */
  picturePathOf?: (pictureId: string) => string;
}
