import { hash } from 'node:crypto';

/** The SHA-256 of `text` in hexadecimal, which is a valid document id. */
export function hashText(text: string): string {
  return hash('sha256', text);
}
