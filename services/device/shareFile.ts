import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sanitizeFileName } from './sanitizeFileName';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

/** Returns a file in the cache that does not exist yet, and that the next start deletes. */
export function prepareExportFile(fileName: string): File {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, sanitizeFileName(fileName));
  if (file.exists) {
    file.delete();
  }
  return file;
}

/** Call it at start only: on Android the receiving app reads a file after `shareFile` resolves. */
export function deleteExportFiles() {
  try {
    getExportDirectory().delete();
  } catch {
    // The directory is absent unless the previous run exported a file.
  }
}

/** Lets `writeFile` create the file in the cache directory, then opens the share sheet. */
export async function shareFile(
  fileName: string,
  mimeType: string,
  writeFile: (file: File) => Promise<unknown>,
): Promise<void> {
  const file = prepareExportFile(fileName);
  await writeFile(file);
  await shareAsync(file.uri, { mimeType });
}
