export class StorageFullError extends Error {
  constructor(path: string, options?: ErrorOptions) {
    super(`No space left to write ${path}`, options);
    this.name = 'StorageFullError';
  }
}
