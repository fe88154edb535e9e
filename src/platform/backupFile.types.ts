export type WriteBytes = (bytes: Uint8Array) => Promise<void>;

/** A file that is read in parts. */
export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}
