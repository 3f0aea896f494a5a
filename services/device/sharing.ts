import { File } from 'expo-file-system';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { DownloadRequest, Sharing } from './DeviceServices';
import { shareFile } from './shareFile';
import { toDownloadError } from './toDownloadError';

/** A task allows 60 s without data; `File.downloadFileAsync` allows only 10 s on Android. */
async function downloadFile({ url, headers }: DownloadRequest, file: File) {
  // An iOS background session would wait for a connection instead of failing.
  const task = File.createDownloadTask(url, file, { headers, sessionType: 'foreground' });
  try {
    await task.downloadAsync();
  } catch (error) {
    throw toDownloadError(error);
  } finally {
    task.release();
  }
}

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareDownload: (request, fileName, mimeType) =>
    shareFile(fileName, mimeType, (file) => downloadFile(request, file)),
  shareViewImage: (view, fileName) =>
    shareFile(fileName, 'image/png', async (file) => {
      const image = await captureRef(view, { format: 'png', result: 'base64' });
      file.create();
      file.write(image, { encoding: 'base64' });
    }),
};
