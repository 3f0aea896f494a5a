import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sanitizeFileName } from './sanitizeFileName';

/** Lets `writeFile` create the file in the cache directory, then opens the share sheet. */
export async function shareFile(
  fileName: string,
  mimeType: string,
  writeFile: (file: File) => Promise<unknown>,
): Promise<void> {
  const directory = new Directory(Paths.cache, 'shared');
  directory.create({ idempotent: true });
  const file = new File(directory, sanitizeFileName(fileName));
  if (file.exists) {
    file.delete();
  }
  await writeFile(file);
  // The file stays in the cache: on Android the receiving app reads it after this call resolves.
  await shareAsync(file.uri, { mimeType });
}
