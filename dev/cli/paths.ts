import path from 'node:path';

/** Returns the absolute path of a file given relative to the repository root. */
export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(__dirname, '../..', ...segments);
}
