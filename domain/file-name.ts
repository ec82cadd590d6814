/** Characters that a file system reserves, and a leading dot. */
const UNSAFE_CHARACTERS = /^\.|[/\\:*?"<>|\p{Cc}]/gu;

/** `text` as part of one path segment. `maxLength` counts code points, which take up to 4 of a name's 255 bytes. */
export function sanitizeFileName(text: string, maxLength: number): string {
  return Array.from(text.replace(UNSAFE_CHARACTERS, '_')).slice(0, maxLength).join('').trim();
}
