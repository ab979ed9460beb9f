/** Reserved by a file system or in a file URI. */
const RESERVED_CHARACTERS_PATTERN = /[\u0000-\u001F\\/:*?"<>|#%[\]^{}`]+/g;

/** A name that iOS, Android and Windows accept. */
export function createFileName(title: string, extension: string): string {
  const stem = title
    .replace(RESERVED_CHARACTERS_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${stem || 'Link'}.${extension}`;
}
