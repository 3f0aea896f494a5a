// These functions run in the page, so they cannot refer to anything outside their own body.

import type { SignInRequest } from '@/types/api';

declare global {
  interface Window {
    cameraImage?: HTMLImageElement;
  }
}

/** Makes `navigator.onLine` follow `setLinkState`, across reloads too. */
export function installLinkState() {
  Object.defineProperty(navigator, 'onLine', {
    get: () => sessionStorage.getItem('linkState') !== 'offline',
  });
}

export function setLinkState(state: 'online' | 'offline') {
  sessionStorage.setItem('linkState', state);
  window.dispatchEvent(new Event(state));
}

/** Replaces the camera's frames with the image from `setCameraImage`, after the permission check. */
export function installCameraFeed() {
  const { mediaDevices } = navigator;
  if (!window.isSecureContext) {
    return;
  }
  window.hasCameraFeed = true;
  const openCamera = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async (constraints) => {
    (await openCamera(constraints)).getTracks().forEach((track) => track.stop());

    const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 1040 });
    const context = canvas.getContext('2d')!;
    const stream = canvas.captureStream();
    const timer = setInterval(() => {
      context.fillStyle = '#39414F';
      context.fillRect(0, 0, canvas.width, canvas.height);
      const image = window.cameraImage;
      if (image) {
        const width = 260;
        const height = (width * image.height) / image.width;
        context.drawImage(image, (canvas.width - width) / 2, 460 - height / 2, width, height);
      }
      if (!stream.active) {
        clearInterval(timer);
      }
    }, 100);
    return stream;
  };
}

export async function setCameraImage(dataUri: string | null) {
  if (dataUri === null) {
    window.cameraImage = undefined;
    return;
  }
  const image = Object.assign(new Image(), { src: dataUri });
  await image.decode();
  window.cameraImage = image;
}

export async function signIn({ farmId, ...credentials }: SignInRequest & { farmId?: string }) {
  const { authentication } = window.brackishServices!;
  await authentication.signIn(credentials);
  if (farmId) {
    await authentication.store.getState().session!.openFarm(farmId);
  }
}
