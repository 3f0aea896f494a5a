import { randomUUID } from 'node:crypto';

import type { FarmInput, paths, RowInput, StockingItem } from '@/types/api';

import type { Account } from './accounts';
import { getData } from './apiClient';

const MAX_BATCH_SIZE = 500;

type ItemOf<Path extends keyof paths> = paths[Path] extends {
  post: { requestBody: { content: { 'application/json': { items: (infer Item)[] } } } };
}
  ? Item
  : never;

/** The routes that take `{ farmId, items }`. */
export type ItemPath = {
  [Path in keyof paths]: [ItemOf<Path>] extends [never] ? never : Path;
}[keyof paths];

/** `id` defaults to a new UUID, and `at` to the current time. */
export type ItemInput<Path extends ItemPath> = Omit<ItemOf<Path>, 'id' | 'at'> & {
  id?: string;
  at?: string;
};

function findByField<Entry>(entries: Entry[], field: keyof Entry, value: string): Entry {
  const match = entries.find((entry) => entry[field] === value);
  if (!match) {
    throw new Error(`snapshot has no entry whose ${String(field)} is "${value}"`);
  }
  return match;
}

/** Reads and writes one farm through the API as one member. */
export class FarmClient {
  constructor(
    readonly account: Account,
    readonly id: string,
  ) {}

  static async create(owner: Account, overrides: Partial<FarmInput> = {}) {
    const body = { name: 'North Shed', timezone: 'UTC', ...overrides };
    const farm = await getData(owner.api.POST('/farms', { body }));
    return new FarmClient(owner, farm.id);
  }

  get api() {
    return this.account.api;
  }

  /** The `params` option of a route whose only parameter is `{farmId}`. */
  get params() {
    return { path: { farmId: this.id } };
  }

  getSnapshot() {
    return getData(this.api.GET('/farms/{farmId}/snapshot', { params: this.params }));
  }

  async getBox(code: string) {
    return findByField((await this.getSnapshot()).boxes, 'code', code);
  }

  async getStatus(name: string) {
    return findByField((await this.getSnapshot()).statuses, 'name', name);
  }

  async getParameter(name: string) {
    return findByField((await this.getSnapshot()).parameters, 'name', name);
  }

  async getSystem(name = 'Main system') {
    return findByField((await this.getSnapshot()).systems, 'name', name);
  }

  async getLabelPayload(boxCode: string) {
    return `crabbox:${this.id}:${(await this.getBox(boxCode)).qrToken}`;
  }

  addRow(body: RowInput) {
    return getData(this.api.POST('/farms/{farmId}/rows', { params: this.params, body }));
  }

  async addWorker(account: Account) {
    const { code } = await getData(
      this.api.POST('/farms/{farmId}/invites', { params: this.params }),
    );
    await account.api.POST('/invite-acceptances', { body: { code } });
    return new FarmClient(account, this.id);
  }

  /** Sends any number of items in order, and returns their ids. */
  async sendItems<Path extends ItemPath>(path: Path, inputs: ItemInput<Path>[]) {
    const at = new Date().toISOString();
    const items = inputs.map((input) => ({ id: randomUUID(), at, ...input }));
    for (let startIndex = 0; startIndex < items.length; startIndex += MAX_BATCH_SIZE) {
      const batch = items.slice(startIndex, startIndex + MAX_BATCH_SIZE);
      // The signature already ties `inputs` to `path`, which the client cannot infer for a union.
      await this.api.POST<ItemPath, never>(path, {
        body: { farmId: this.id, items: batch },
      } as never);
    }
    return items.map((item): string => item.id);
  }

  /** Returns the id of the new crab. */
  async stockCrab(boxCode: string, overrides: Partial<StockingItem> = {}) {
    const box = await this.getBox(boxCode);
    const item = { id: randomUUID(), boxId: box.id, ...overrides };
    await this.sendItems('/crabs', [item]);
    return item.id;
  }

  async addReading(
    parameterName: string,
    value: number,
    { at = new Date().toISOString(), systemName }: { at?: string; systemName?: string } = {},
  ) {
    const parameter = await this.getParameter(parameterName);
    const system = await this.getSystem(systemName);
    await this.sendItems('/readings', [
      { parameterId: parameter.id, systemId: system.id, value, at },
    ]);
  }
}
