import { File } from 'expo-file-system';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Sharing } from './DeviceServices';
import { shareFile } from './shareFile';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareDownload: ({ url, headers }, fileName, mimeType) =>
    shareFile(fileName, mimeType, (file) => File.downloadFileAsync(url, file, { headers })),
  shareViewImage: (view, fileName) =>
    shareFile(fileName, 'image/png', async (file) => {
      const image = await captureRef(view, { format: 'png', result: 'base64' });
      file.create();
      file.write(image, { encoding: 'base64' });
    }),
};
