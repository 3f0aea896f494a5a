/** Returns the ids of `entities`, with `movedId` at `targetIndex`. */
export function reorderIds(entities: { id: string }[], movedId: string, targetIndex: number) {
  const ids = entities.map(({ id }) => id).filter((id) => id !== movedId);
  ids.splice(targetIndex, 0, movedId);
  return ids;
}
