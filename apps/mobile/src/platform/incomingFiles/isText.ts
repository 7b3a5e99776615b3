/** Word and Excel copy a picture of the text beside the text itself. */
export function isText({ clipboardData }: ClipboardEvent): boolean {
  return ['text/plain', 'text/html'].every((type) => clipboardData?.types.includes(type));
}
