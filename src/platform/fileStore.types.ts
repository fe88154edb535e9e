/** The private image directory. Paths are relative, because the iOS container moves on update. */
export interface FileStore {
  write(path: string, bytes: Uint8Array): Promise<void>;
  read(path: string): Promise<Uint8Array>;
  /** Succeeds when the file does not exist. */
  remove(path: string): Promise<void>;
  listPaths(): Promise<string[]>;
  /** A URI that image views, Skia and the recognition engines can load. */
  getUri(path: string): Promise<string>;
}

export const IMAGE_DIRECTORY_NAME = 'scans';
