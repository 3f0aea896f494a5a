import type {
  ActivityItem,
  CrabRemovalItem,
  CrabTransferItem,
  ErrorCode,
  FieldErrorCode,
  IssueItem,
  IssueStateChangeItem,
  OpenIssue,
  ReadingItem,
  ReadingVoidItem,
  StatusEventItem,
  StockingItem,
  TreatmentItem,
} from './api';

type PayloadByKind = {
  stocking: StockingItem;
  statusEvent: StatusEventItem;
  activity: ActivityItem;
  issue: IssueItem;
  treatment: TreatmentItem;
  issueStateChange: IssueStateChangeItem;
  removal: CrabRemovalItem;
  transfer: CrabTransferItem;
  reading: ReadingItem;
  readingVoid: ReadingVoidItem;
};

export type ItemKind = keyof PayloadByKind;

/** What the phone needs to show an item before it is stored. None of it is sent. */
type LocalFields = {
  /** The box that held the crab at the save. */
  boxId?: string;
  /** The issue of a treatment or state change; a snapshot holds no resolved issues. */
  parentIssue?: { crabId: string; issue: OpenIssue };
  /** The reading that a void names; a snapshot holds the id of only the latest reading. */
  voidedReading?: Pick<ReadingItem, 'systemId' | 'parameterId' | 'at' | 'value'>;
};

/** A worker's write. */
export type Item = LocalFields &
  { [Kind in ItemKind]: { kind: Kind; payload: PayloadByKind[Kind] } }[ItemKind];

/** An item as a screen supplies it. `buildItem` adds the ids and the default time. */
export type ItemDraft = LocalFields &
  {
    [Kind in ItemKind]: {
      kind: Kind;
      payload: Omit<PayloadByKind[Kind], 'id' | 'at' | 'newCrabId' | 'createdOffline'>;
      /** Set when another draft of the same save names this item. */
      id?: string;
      at?: string;
    } & (Kind extends 'reading' | 'readingVoid' ? { boxId?: undefined } : { boxId: string });
  }[ItemKind];

/** Names copied at the save, so that an item stays readable without its farm's snapshot. */
export type ItemLabels = {
  farmName: string;
  timezone: string;
  boxCode?: string;
  toBoxCode?: string;
  statusName?: string;
  systemName?: string;
  parameterName?: string;
  unit?: string;
};

export type Rejection =
  { code: FieldErrorCode; field: string } | { code: ErrorCode; field?: undefined };

/** Pending until it has either an `acknowledgedRevision` or a `rejection`. */
export type QueueItem = Item & {
  farmId: string;
  labels: ItemLabels;
  acknowledgedRevision?: number;
  rejection?: Rejection;
  /** A `performance.now()` time that ends the undo window. It does not survive a restart. */
  sendAfter?: number;
};
