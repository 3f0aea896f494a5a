import { findById } from '@/domain/farmState';
import type { FarmState } from '@/types/farm';
import type { Item, ItemDraft, ItemLabels } from '@/types/queue';

type ItemContext = { state: FarmState; now: Date; isOffline: boolean; createUuid(): string };

export function buildItem(draft: ItemDraft, context: ItemContext): Item {
  const base = {
    id: draft.id ?? context.createUuid(),
    at: draft.at ?? getDefaultTime(draft, context),
  };
  switch (draft.kind) {
    case 'transfer':
      return addFields(draft, { ...base, newCrabId: context.createUuid() });
    case 'reading':
      return addFields(draft, { ...base, createdOffline: context.isOffline });
    default:
      return addFields(draft, base);
  }
}

export function buildItemLabels(item: Item, state: FarmState): ItemLabels {
  const labels = {
    farmName: state.farm.name,
    timezone: state.farm.timezone,
    boxCode: state.boxesById.get(item.boxId ?? '')?.code,
  };
  switch (item.kind) {
    case 'statusEvent':
      return { ...labels, statusName: findById(state.statuses, item.payload.statusId)?.name };
    case 'transfer':
      return { ...labels, toBoxCode: state.boxesById.get(item.payload.toBoxId)?.code };
    case 'reading': {
      const parameter = findById(state.parameters, item.payload.parameterId);
      const systemName = findById(state.systems, item.payload.systemId)?.name;
      return { ...labels, systemName, parameterName: parameter?.name, unit: parameter?.unit };
    }
    default:
      return labels;
  }
}

/** The latest time wins, so a status or weight is timed after the one that it replaces. */
function getDefaultTime(draft: ItemDraft, { state, now }: ItemContext): string {
  const crab = state.boxesById.get(draft.boxId ?? '')?.crab;
  let replacedAt: string | undefined;
  if (draft.kind === 'statusEvent') replacedAt = crab?.statusAt;
  if (draft.kind === 'activity' && draft.payload.type === 'weighing') replacedAt = crab?.weighedAt;

  const earliestMs = replacedAt === undefined ? 0 : Date.parse(replacedAt) + 1;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}

function addFields<Draft extends ItemDraft, Fields>(draft: Draft, fields: Fields) {
  return Object.assign({}, draft, { payload: { ...draft.payload, ...fields } });
}
