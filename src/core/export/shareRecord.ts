export type ScanVersion = 'original' | 'redacted';
export type ShareMethod = 'pdf' | 'jpeg' | 'print';

/** One copy of a scan that left the app. A text is empty when the copy was made without it. */
export interface ShareRecord {
  id: string;
  scanId: string;
  sharedAt: string;
  version: ScanVersion;
  method: ShareMethod;
  purpose: string;
  recipient: string;
  reference: string;
}
