/** Private storage for JPEGs, under keys of the form `folder/name`. Erasing twice is harmless. */
export interface ImageStore {
  put(key: string, jpeg: Buffer): Promise<void>;
  /** Refuses with `not_found` when there is no such image. */
  get(key: string): Promise<Buffer>;
  erase(key: string): Promise<void>;
  eraseFolder(folder: string): Promise<void>;
  /** Rejects, with the store's own error, when it cannot be used. */
  check(): Promise<void>;
}
