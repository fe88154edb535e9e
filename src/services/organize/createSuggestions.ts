import { getLocales } from 'expo-localization';
import { throwIfAborted } from '@/core/errors';
import { suggestFiling, type OrganizeContext, type ScanContent } from '@/core/organize';
import type { TaskOptions } from '@/core/task';
import { listScanDetections } from '@/db/detections';
import { listFolders } from '@/db/folders';
import { listHiddenWords } from '@/db/hiddenWords';
import { getFirstPageText, type UnfiledScan } from '@/db/organize';
import { getCardContact, getReceiptFields } from '@/db/scanFields';
import { messages } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { getRedactionStatus } from '../redaction';
import type { AppStorage } from '../storage';
import type { Suggestion } from './types';

const MONTH_FIRST_REGIONS = ['US', 'PH', 'PR'];

async function listPrivateTexts(storage: AppStorage, scanId: string): Promise<string[]> {
  const detections = await listScanDetections(storage.database, scanId);
  const matchedTexts = detections.flatMap(({ matchedText }) => matchedText ?? []);
  if (!detections.some(({ hidden }) => hidden)) return matchedTexts;
  const { hiddenTexts } = await getRedactionStatus(storage, scanId);
  return [...matchedTexts, ...hiddenTexts];
}

async function readScanContent(
  storage: AppStorage,
  { id, mode, createdAt }: UnfiledScan,
): Promise<ScanContent> {
  const { database } = storage;
  return {
    mode,
    createdAt,
    text: await getFirstPageText(database, id),
    card: mode === 'card' ? await getCardContact(database, id) : undefined,
    receipt: mode === 'receipt' ? await getReceiptFields(database, id) : undefined,
    privateTexts: await listPrivateTexts(storage, id),
  };
}

export async function createSuggestions(
  storage: AppStorage,
  scans: readonly UnfiledScan[],
  { signal, onProgress }: TaskOptions,
): Promise<Suggestion[]> {
  const context: OrganizeContext = {
    folders: await listFolders(storage.database),
    hiddenWords: await listHiddenWords(storage.database),
    kindLabels: messages.organize.kinds,
    folderNames: messages.organize.folderNames,
    isMonthFirst: MONTH_FIRST_REGIONS.includes(getLocales()[0].regionCode ?? ''),
    formatDate,
  };
  const suggestions: Suggestion[] = [];
  for (const scan of scans) {
    const filing = suggestFiling(await readScanContent(storage, scan), context);
    const isNewFolder = !context.folders.some(({ name }) => name === filing.folderName);
    suggestions.push({ ...filing, scan, isNewFolder, keepsTitle: false });
    throwIfAborted(signal);
    onProgress?.({ completed: suggestions.length, total: scans.length });
  }
  return suggestions;
}
