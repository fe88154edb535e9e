import type { CardFields, Folder, HiddenWord, ReceiptFields, ScanMode } from '../model';

export type DocumentKind =
  | 'invoice'
  | 'bill'
  | 'payslip'
  | 'statement'
  | 'lease'
  | 'medical'
  | 'tax'
  | 'insurance'
  | 'contract'
  | 'certificate'
  | 'ticket'
  | 'receipt'
  | 'letter'
  | 'passport'
  | 'drivingLicense'
  | 'residencePermit'
  | 'identityCard';

/** A scan whose text matches no kind keeps its mode as its kind. */
export type ScanKind = DocumentKind | ScanMode;

export type FolderTopic =
  | 'documents'
  | 'identity'
  | 'receipts'
  | 'cards'
  | 'invoices'
  | 'payslips'
  | 'bank'
  | 'housing'
  | 'medical'
  | 'tax'
  | 'insurance'
  | 'contracts'
  | 'certificates'
  | 'travel';

export interface ScanContent {
  mode: ScanMode;
  createdAt: string;
  /** The recognised text of the first page that has any. */
  text: string;
  card?: CardFields;
  receipt?: ReceiptFields;
  /** The text of each detected detail and of each word that the user has hidden. */
  privateTexts: string[];
}

/** The wording is passed in because the core has no access to the message catalogue. */
export interface OrganizeContext {
  folders: readonly Folder[];
  hiddenWords: readonly HiddenWord[];
  kindLabels: Record<ScanKind, string>;
  folderNames: Record<FolderTopic, string>;
  /** Whether the user's locale reads 03/04 as the fourth of March. */
  isMonthFirst: boolean;
  formatDate(date: Date): string;
}

export interface Filing {
  /** Null when the scan says nothing that would make a better title. */
  title: string | null;
  /** Null when every fitting name contains an always-hidden word. */
  folderName: string | null;
  tags: string[];
}
