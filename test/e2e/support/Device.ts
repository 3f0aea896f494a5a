import type { BrowserContext, Page } from '@playwright/test';
import { toBuffer } from 'qrcode';

import type { Account } from '@/dev/backend/accounts';
import { getData } from '@/dev/backend/apiClient';

import { startGateway, type Gateway } from './gateway';
import {
  installCameraFeed,
  installLinkState,
  setCameraImage,
  setLinkState,
  signIn,
} from './pageScripts';

/** One phone: a browser context with its own storage, network link and camera. */
export class Device {
  private constructor(
    readonly page: Page,
    private readonly gateway: Gateway,
    readonly pageErrors: Error[],
  ) {}

  static async start(context: BrowserContext, apiUrl: string) {
    await context.addInitScript(installLinkState);
    await context.addInitScript(installCameraFeed);
    const page = await context.newPage();
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    return new Device(page, await startGateway(apiUrl), pageErrors);
  }

  /** Opens the app. Given `account`, signs in and opens `farmId`, by default its first farm. */
  async open(account?: Account, farmId?: string) {
    await this.page.goto(this.gateway.url);
    if (account) {
      const { email, password } = account;
      const farms = await getData(account.api.GET('/farms'));
      await this.page.waitForFunction(() => window.brackishServices !== undefined);
      await this.page.evaluate(signIn, { email, password, farmId: farmId ?? farms[0]?.id });
    }
  }

  /** Starts the app again with its storage and link state unchanged. */
  async restart() {
    await this.page.reload();
  }

  async goOffline() {
    this.gateway.setConnected(false);
    await this.page.evaluate(setLinkState, 'offline' as const);
  }

  async goOnline() {
    this.gateway.setConnected(true);
    await this.page.evaluate(setLinkState, 'online' as const);
  }

  /** Cuts or restores the route to the server while the device still reports a network link. */
  setServerReachable(isReachable: boolean) {
    this.gateway.setConnected(isReachable);
  }

  /** Holds a PNG in front of the camera until the next call, `clearCamera` or `restart`. */
  async showImage(png: Buffer) {
    await this.page.evaluate(setCameraImage, `data:image/png;base64,${png.toString('base64')}`);
  }

  async showQrCode(payload: string) {
    await this.showImage(await toBuffer(payload, { scale: 8 }));
  }

  async clearCamera() {
    await this.page.evaluate(setCameraImage, null);
  }

  /** Completes the open date picker with `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm`. */
  async pickDate(text: string) {
    await this.page.getByTestId('date-time-input').fill(text);
    await this.page.getByTestId('date-time-confirm').click();
  }

  async stop() {
    await this.gateway.stop();
  }
}
