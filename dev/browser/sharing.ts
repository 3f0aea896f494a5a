import { captureRef } from 'react-native-view-shot';

import type { Sharing } from '@/services/device/DeviceServices';

import { downloadFile } from './downloadFile';

/** Downloads what a phone would pass to its share sheet. */
export const sharing: Sharing = {
  async shareText(text) {
    downloadFile(new Blob([text], { type: 'text/plain' }), 'message.txt');
  },
  async shareDownload({ url, headers }, fileName) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new Error(`GET ${url} returned status ${response.status}`);
    }
    downloadFile(await response.blob(), fileName);
  },
  async shareViewImage(view, fileName) {
    const dataUri = await captureRef(view, { format: 'png', result: 'data-uri' });
    const response = await fetch(dataUri);
    downloadFile(await response.blob(), fileName);
  },
};
