// Path separators, characters that FAT and NTFS reserve, and characters that alter a file URI.
const RESERVED_CHARACTERS = /[\s/\\:*?"<>|#%[\]{}^`]+/g;

// At up to 4 bytes a character, this stays below the usual limit of 255 bytes.
const MAX_CHARACTER_COUNT = 60;

/** Makes a name that contains user text usable as one path segment, keeping its extension. */
export function sanitizeFileName(fileName: string): string {
  const characters = [...fileName.replace(RESERVED_CHARACTERS, '-')];
  return characters
    .slice(-MAX_CHARACTER_COUNT)
    .join('')
    .replace(/^[.-]+/, '');
}
