/** The phone's database could not be read or written, such as when its disk is full. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super(`SQLite operation failed: ${String(cause)}`, { cause });
    this.name = 'StorageError';
  }
}
