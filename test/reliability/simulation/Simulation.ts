import assert from 'node:assert/strict';

import type { Account } from '@/dev/backend/accounts';
import type { FarmClient } from '@/dev/backend/FarmClient';
import type { TemporaryBackend } from '@/dev/backend/temporaryBackend';
import { createRandom } from '@/dev/demo/createRandom';
import { StorageError } from '@/domain/StorageError';

import { assertPhoneEqualsServer } from '../support/assertPhoneEqualsServer';
import { Phone } from '../support/Phone';
import { assertLedgerMatchesDatabase } from './assertLedgerMatchesDatabase';
import { createFaults, type Faults } from './createFaults';
import { changeFarmSettings } from './ownerOperations';
import { pickEntry } from './pickEntry';
import {
  resolveRejection,
  saveAndUndoEntry,
  saveEntry,
  type OperationContext,
} from './workerOperations';

const MAX_CLOCK_ERROR_MS = 48 * 3_600_000;
const MAX_IO_COUNT_BEFORE_CRASH = 20;

/** Any other code means that the server refused an item because of a fault, not a conflict. */
const EXPECTED_REJECTION_CODES = [
  'archived',
  'box_occupied',
  'crab_not_active',
  'future_time',
  'not_author',
  'not_found',
  'outside_valid_range',
];

type SimulationOptions = {
  seed: number;
  backend: TemporaryBackend;
  /** One client for each member; the first is the owner's. Each member gets a phone. */
  members: [FarmClient, ...FarmClient[]];
  countEvent(name: string, count?: number): void;
};

type SimulatedPhone = { phone: Phone; faults: Faults; usedMembers: Set<FarmClient> };

/** One seed's run on one farm. The phones sync in the background between its operations. */
export class Simulation {
  private readonly context: OperationContext;
  private readonly phones: SimulatedPhone[];

  constructor(private readonly options: SimulationOptions) {
    const { seed, backend, members, countEvent } = options;
    // The generator's first values are close to 0 for a small seed.
    const random = createRandom(seed * 1_000_003);
    this.context = { random, ledger: new Map(), countEvent };
    this.phones = members.map((member) => {
      const { jwtSecret } = backend.serverOptions;
      const faultRandom = createRandom(random.getInteger(1, 2 ** 30));
      const faults = createFaults({ random: faultRandom, jwtSecret, countEvent });
      return { phone: new Phone(backend.apiUrl, faults), faults, usedMembers: new Set([member]) };
    });
  }

  async run(operationCount: number) {
    try {
      await Promise.all(this.phones.map((entry) => this.startPhone(entry)));
      for (let index = 0; index < operationCount; index += 1) {
        const entry = pickEntry(this.context.random, this.phones);
        assert(entry);
        await this.runEnvironmentEvents(entry);
        await this.runWorkerOperation(entry.phone);
      }
      await this.verifyOutcome();
    } finally {
      for (const { phone } of this.phones) phone.stop();
    }
  }

  private async startPhone({ phone, faults, usedMembers }: SimulatedPhone) {
    this.setWrongClock(phone);
    for (const member of usedMembers) await phone.signIn(member.account, member.id);
    faults.isEnabled = true;
  }

  private setWrongClock(phone: Phone) {
    phone.clockErrorMs = this.context.random.getInteger(-MAX_CLOCK_ERROR_MS, MAX_CLOCK_ERROR_MS);
  }

  private async runEnvironmentEvents(entry: SimulatedPhone) {
    const { backend, members } = this.options;
    const { random, countEvent } = this.context;
    const { phone } = entry;
    const events: [name: string, probability: number, run: () => unknown][] = [
      ['serverKill', 0.01, () => backend.restartServer('SIGKILL')],
      ['settingsChange', 0.04, () => changeFarmSettings(members[0], random)],
      ['userChange', 0.01, () => this.changeUser(entry, random.pickOne(members))],
      ['clockJump', 0.03, () => this.setWrongClock(phone)],
      ['disconnection', 0.08, () => phone.setOnline(false)],
      ['reconnection', 0.25, () => phone.setOnline(true)],
      ['manualSync', 0.4, () => phone.session.syncNow()],
      [
        'scheduledCrash',
        0.08,
        () => phone.scheduleCrash(random.getInteger(1, MAX_IO_COUNT_BEFORE_CRASH)),
      ],
    ];
    for (const [name, probability, runEvent] of events) {
      if (!random.hasChance(probability)) continue;
      await runEvent();
      countEvent(`event.${name}`);
    }
  }

  private async runWorkerOperation(phone: Phone) {
    const { random, countEvent } = this.context;
    if (!phone.isRunning) {
      countEvent('fault.appCrash');
      await phone.restart();
    }
    const runOperation = random.pickOne([
      saveEntry,
      saveEntry,
      saveEntry,
      saveEntry,
      saveAndUndoEntry,
      resolveRejection,
    ]);
    try {
      await runOperation(phone, this.context);
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
      countEvent('action.failedWrite');
    }
    countEvent('total.operations');
  }

  /** The previous user's items stay on the phone, unsent. */
  private async changeUser(entry: SimulatedPhone, member: FarmClient) {
    await this.recoverPhone(entry);
    await entry.phone.signIn(member.account, member.id);
    entry.usedMembers.add(member);
    entry.faults.isEnabled = true;
  }

  private async recoverPhone({ phone, faults }: SimulatedPhone) {
    faults.isEnabled = false;
    phone.scheduleCrash(Infinity);
    phone.setOnline(false);
    if (!phone.isRunning) await phone.restart();
    await phone.session.syncNow();
    phone.setOnline(true);
  }

  private async verifyOutcome() {
    const { backend, members, countEvent } = this.options;
    const rejectedIds = new Set<string>();
    for (const entry of this.phones) {
      await this.recoverPhone(entry);
      for (const member of entry.usedMembers) {
        await this.ensureSignedIn(entry.phone, member.account);
        await entry.phone.drainQueue();
        for (const { payload, rejection } of entry.phone.queueItems) {
          const code = String(rejection?.code);
          assert(
            EXPECTED_REJECTION_CODES.includes(code),
            `item ${payload.id} was rejected as ${code}`,
          );
          rejectedIds.add(payload.id);
          countEvent(`rejected.${code}`);
        }
      }
    }

    const farm = { databaseUrl: backend.databaseUrl, farmId: members[0].id };
    countEvent(
      'total.stored',
      await assertLedgerMatchesDatabase(this.context.ledger, rejectedIds, farm),
    );
    countEvent('total.rejected', rejectedIds.size);

    for (const { phone } of this.phones) {
      await phone.drainQueue();
      const member = members.find(({ account }) => account.id === phone.session.userId);
      assert(member);
      await assertPhoneEqualsServer(phone, member);
    }
  }

  private async ensureSignedIn(phone: Phone, account: Account) {
    if (phone.session.userId === account.id) return;
    await phone.signIn(account, this.options.members[0].id);
  }
}
