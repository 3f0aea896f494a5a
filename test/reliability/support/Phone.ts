import axios, { type AxiosAdapter } from 'axios';

import type { Account } from '@/dev/backend/accounts';
import { createClientAddress } from '@/dev/backend/apiClient';
import { waitUntil } from '@/dev/backend/waitUntil';
import { isRejected } from '@/domain/queue/queueItems';
import { createServices, type Services } from '@/services/createServices';
import type { OpenSocket } from '@/services/sync/createLiveUpdates';
import type { SqliteConnection } from '@/storage/SqliteConnection';
import { createStubDevice } from '@/test/stubs/createStubDevice';

import { createNetworkError } from './createNetworkError';
import { openNodeSocket } from './openNodeSocket';

/** Hooks through which a test fails the phone's I/O. */
export type PhoneFaults = {
  wrapAdapter(adapter: AxiosAdapter): AxiosAdapter;
  /** Runs before each SQLite write and commit, and throws to fail it. */
  beforeWrite(): void;
};

type AppProcess = { isAlive: boolean; activeRequestCount: number };

const NO_FAULTS: PhoneFaults = { wrapAdapter: (adapter) => adapter, beforeWrite() {} };
const sendHttpRequest = axios.getAdapter('http');

/** The app's real services in Node. SQLite and the keychain outlive each app process. */
export class Phone {
  clockErrorMs = 0;
  /** The revision in the latest WebSocket message. */
  announcedRevision?: number;
  private readonly device = createStubDevice();
  private readonly address = createClientAddress();
  private readonly disconnectCallbacks = new Set<() => void>();
  private isOnline = true;
  private process: AppProcess = { isAlive: true, activeRequestCount: 0 };
  private services: Services;
  private ioCountUntilCrash = Infinity;

  constructor(
    private readonly apiUrl: string,
    private readonly faults = NO_FAULTS,
  ) {
    this.services = this.createProcessServices(this.process);
  }

  get isRunning() {
    return this.process.isAlive;
  }

  get session() {
    const { session } = this.services.authentication.store.getState();
    if (!session) throw new Error('phone has no session');
    return session;
  }

  get farmState() {
    const { state } = this.session.farmStore.getState();
    if (!state) throw new Error('phone has no open farm');
    return state;
  }

  get queueItems() {
    return this.session.queueStore.getState().items;
  }

  async signIn({ email, password }: Account, farmId: string) {
    await this.services.authentication.signOut();
    await this.services.authentication.signIn({ email, password });
    await this.session.refreshAccount();
    await this.session.openFarm(farmId);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    if (!isOnline) this.disconnectCallbacks.forEach((disconnect) => disconnect());
    this.device.setConnected(isOnline);
  }

  /** Kills the app at its `ioCount`th next SQLite statement, keychain write, request or reply. */
  scheduleCrash(ioCount: number) {
    this.ioCountUntilCrash = ioCount;
  }

  stop() {
    this.process.isAlive = false;
    this.ioCountUntilCrash = Infinity;
    this.services.authentication.store.getState().session?.stop();
  }

  async restart() {
    this.stop();
    await waitUntil('the requests of the last process', () => !this.process.activeRequestCount);
    // As SQLite does when it opens a file whose writer died. It fails without a transaction.
    await (await this.device.openDatabase()).execAsync('ROLLBACK').catch(() => undefined);
    this.process = { isAlive: true, activeRequestCount: 0 };
    this.services = this.createProcessServices(this.process);
    await this.services.start();
  }

  /** Syncs until only rejected items remain and the last pass has succeeded. */
  async drainQueue() {
    await waitUntil('an empty queue', async () => {
      await this.session.syncNow();
      return !this.session.syncStore.getState().error && this.queueItems.every(isRejected);
    });
  }

  /** A killed process keeps running in Node, but none of its I/O has an effect. */
  private checkProcess(process: AppProcess) {
    if (process.isAlive && --this.ioCountUntilCrash <= 0) this.stop();
    if (!process.isAlive) throw new Error('app process was killed');
  }

  private createProcessServices(process: AppProcess): Services {
    const { device } = this;
    return createServices({
      apiUrl: this.apiUrl,
      adapter: this.createAdapter(process),
      openSocket: this.openSocket,
      getDeviceTimeMs: () => Date.now() + this.clockErrorMs,
      device: {
        ...device,
        openDatabase: async () => this.wrapConnection(await device.openDatabase(), process),
        tokenStore: {
          ...device.tokenStore,
          save: async (tokens) => {
            this.checkProcess(process);
            await device.tokenStore.save(tokens);
          },
        },
      },
    });
  }

  private wrapConnection(connection: SqliteConnection, process: AppProcess): SqliteConnection {
    const runStatement = async <Result>(isWrite: boolean, run: () => Promise<Result>) => {
      // A phone's statements cross to another thread, so other work runs between them.
      await new Promise(setImmediate);
      this.checkProcess(process);
      if (isWrite) this.faults.beforeWrite();
      return run();
    };
    return {
      execAsync: (sql) => runStatement(sql === 'COMMIT', () => connection.execAsync(sql)),
      runAsync: (sql, params) => runStatement(true, () => connection.runAsync(sql, params)),
      getAllAsync: (sql, params) => runStatement(false, () => connection.getAllAsync(sql, params)),
    };
  }

  private createAdapter(process: AppProcess): AxiosAdapter {
    const sendRequest = this.faults.wrapAdapter(sendHttpRequest);
    return async (config) => {
      this.checkProcess(process);
      if (!this.isOnline) throw createNetworkError(config);
      config.headers.set('X-Forwarded-For', this.address);
      process.activeRequestCount += 1;
      // A request that has left the phone reaches the server whether or not the app aborts it.
      return sendRequest({ ...config, signal: undefined, proxy: false }).finally(() => {
        process.activeRequestCount -= 1;
        this.checkProcess(process);
        if (!this.isOnline) throw createNetworkError(config);
      });
    };
  }

  private readonly openSocket: OpenSocket = (url, protocols, listeners) => {
    if (!this.isOnline) throw new Error('phone is offline');
    const closeSocket = openNodeSocket(url, protocols, {
      onClose: () => disconnect(),
      onMessage: (text) => {
        this.announcedRevision = JSON.parse(text).revision;
        listeners.onMessage(text);
      },
    });
    const close = () => {
      this.disconnectCallbacks.delete(disconnect);
      closeSocket();
    };
    const disconnect = () => {
      close();
      listeners.onClose();
    };
    this.disconnectCallbacks.add(disconnect);
    return close;
  };
}
