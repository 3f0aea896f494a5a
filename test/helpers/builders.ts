import { randomUUID } from 'node:crypto';

import { buildFarmState, extractFarmDetails } from '@/domain/farmState';
import type { Box, Crab, LatestReading, OpenIssue, Row, Snapshot } from '@/types/api';
import type { FarmState } from '@/types/farm';
import type { Item, QueueItem } from '@/types/queue';

export const USER_ID = 'user-1';
export const FARM_ID = '11111111-1111-4111-8111-111111111111';
export const EARLIER_TIME = '2026-01-05T08:00:00.000Z';

export function buildCrab(fields: Partial<Crab> = {}): Crab {
  const id = randomUUID();
  return {
    id,
    statusId: 'healthy',
    statusAt: EARLIER_TIME,
    stockedAt: '2026-01-05',
    sex: 'unknown',
    ...fields,
  };
}

export function buildOpenIssue(fields: Partial<OpenIssue> = {}): OpenIssue {
  const id = randomUUID();
  return {
    id,
    title: 'Shell spots',
    severity: 'medium',
    startedAt: '2026-01-05',
    treatmentCount: 0,
    ...fields,
  };
}

/** The row's id is its name. */
export function buildRow(name: string, fields: Partial<Row> = {}): Row {
  return { id: name, name, sortIndex: 0, ...fields };
}

/** The box's id is its code, such as "A-003", from which its row and position also come. */
export function buildBox(code: string, crab: Crab | null = null): Box {
  const [rowId = '', position] = code.split('-');
  const qrToken = code.replace('-', '').padEnd(16, 'x');
  return { id: code, code, rowId, position: Number(position), qrToken, crab };
}

export function buildRowBoxes(
  rowName: string,
  boxCount: number,
  createCrab: (index: number) => Crab | null = () => null,
): Box[] {
  return Array.from({ length: boxCount }, (_, index) =>
    buildBox(`${rowName}-${String(index + 1).padStart(3, '0')}`, createCrab(index)),
  );
}

export function buildLatestReading(fields: Partial<LatestReading> = {}): LatestReading {
  const id = randomUUID();
  return {
    id,
    systemId: 'main',
    parameterId: 'ph',
    value: 8,
    at: EARLIER_TIME,
    earlierReadings: [],
    ...fields,
  };
}

/** A farm with a new farm's settings. Its rows default to those that `fields.boxes` name. */
export function buildSnapshot(fields: Partial<Snapshot> = {}): Snapshot {
  const status = { countsAlive: true, archived: false, timeLimitBasis: 'status_change' } as const;
  const parameter = { validMin: 0, archived: false, hasReadings: false };
  const rowNames = [...new Set(fields.boxes?.map((box) => box.rowId))];
  return {
    revision: 1,
    epoch: 'epoch-1',
    isFull: true,
    serverTime: EARLIER_TIME,
    farm: {
      id: FARM_ID,
      name: 'North Shed',
      timezone: 'UTC',
      ownerId: USER_ID,
      role: 'owner',
      alertEmailsEnabled: true,
      createdAt: EARLIER_TIME,
    },
    rows: rowNames.map((name, sortIndex) => buildRow(name, { sortIndex })),
    statuses: [
      { ...status, id: 'healthy', name: 'Healthy', colour: '#30DA88', sortIndex: 0 },
      {
        ...status,
        id: 'moulting',
        name: 'Moulting',
        colour: '#FFB020',
        sortIndex: 1,
        timeLimitMinutes: 240,
        timeLimitBasis: 'last_check',
      },
      { ...status, id: 'sick', name: 'Sick', colour: '#FD1F9B', sortIndex: 2 },
      {
        ...status,
        id: 'soft',
        name: 'Soft shell',
        colour: '#017EFA',
        sortIndex: 3,
        timeLimitMinutes: 120,
      },
    ],
    symptoms: ['Not eating', 'Lethargy', 'Shell spots'],
    parameters: [
      {
        ...parameter,
        id: 'salinity',
        name: 'Salinity',
        unit: 'ppt',
        decimals: 1,
        validMax: 60,
        targetLow: 15,
        targetHigh: 25,
        warningLow: 14,
        warningHigh: 26,
        parameterType: 'salinity',
      },
      {
        ...parameter,
        id: 'ph',
        name: 'pH',
        unit: '',
        decimals: 2,
        validMax: 14,
        targetLow: 7.8,
        targetHigh: 8.4,
        warningMargin: 0.3,
        warningLow: 7.5,
        warningHigh: 8.7,
        parameterType: 'ph',
      },
      {
        ...parameter,
        id: 'temperature',
        name: 'Temperature',
        unit: '°C',
        decimals: 1,
        validMax: 50,
        targetLow: 26,
        targetHigh: 31,
        warningLow: 25.5,
        warningHigh: 31.5,
        parameterType: 'temperature',
      },
    ],
    systems: [{ id: 'main', name: 'Main system', archived: false }],
    latestReadings: [],
    boxes: [],
    deletedBoxIds: [],
    ...fields,
  };
}

export function buildWorkerSnapshot(fields: Partial<Snapshot> = {}): Snapshot {
  const snapshot = buildSnapshot(fields);
  return { ...snapshot, farm: { ...snapshot.farm, role: 'worker', ownerId: 'another-user' } };
}

export function buildState(fields: Partial<Snapshot> = {}): FarmState {
  const snapshot = buildSnapshot(fields);
  return buildFarmState(extractFarmDetails(snapshot), snapshot.boxes);
}

export function buildQueueItem(item: Item, farmId = FARM_ID): QueueItem {
  return { farmId, labels: { farmName: 'North Shed', timezone: 'UTC' }, ...item };
}
