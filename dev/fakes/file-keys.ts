/** Whether `FileStorage.remove(removedKey)` removes the file `storedKey`. */
export function isKeyRemovedBy(storedKey: string, removedKey: string): boolean {
  return removedKey.endsWith('/') ? storedKey.startsWith(removedKey) : storedKey === removedKey;
}
