import { Skia } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import type { ScanMode } from '@/core/model';
import type { TaskOptions } from '@/core/task';
import { addDraftPhoto, createDraft, saveDraft } from '@/services/drafts';
import { renameScan } from '@/services/scans';
import { withNewImages, type AppStorage } from '@/services/storage';
import { startRecognition } from '@/store/recognitionStore';
import { fontFamilies, fontSources } from '@/theme';
import type { Paper } from './paper';
import { renderPaperPhoto } from './renderPaperPhoto';
import { BUSINESS_CARD, ID_BACK, ID_FRONT, INVOICE, PAYSLIP, RECEIPT } from './samplePapers';

const SAMPLE_SCANS: { title: string; mode: ScanMode; papers: Paper[] }[] = [
  { title: 'Letting agent', mode: 'card', papers: [BUSINESS_CARD] },
  { title: 'Groceries', mode: 'receipt', papers: [RECEIPT] },
  { title: 'Boiler invoice', mode: 'document', papers: [INVOICE] },
  { title: 'November payslip', mode: 'document', papers: [PAYSLIP] },
  { title: 'Identity card', mode: 'id', papers: [ID_FRONT, ID_BACK] },
];

async function loadTypeface(fontFamily: string) {
  const asset = await Asset.fromModule(fontSources[fontFamily]).downloadAsync();
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
    await Skia.Data.fromURI(asset.localUri ?? asset.uri),
  );
  if (!typeface) throw new Error(`Cannot load the font ${fontFamily}`);
  return typeface;
}

/** Draws the sample papers and imports them as a user's photos would be. */
export async function loadSampleScans(
  storage: AppStorage,
  { signal, onProgress }: TaskOptions,
): Promise<void> {
  const [regular, bold] = await Promise.all(
    [fontFamilies.regular, fontFamilies.bold].map(loadTypeface),
  );
  for (const [index, { title, mode, papers }] of SAMPLE_SCANS.entries()) {
    onProgress?.({ completed: index, total: SAMPLE_SCANS.length });
    const draftId = await createDraft(storage, mode);
    for (const paper of papers) {
      await withNewImages(storage, async (writeImage) => {
        const photoPath = await writeImage(renderPaperPhoto({ skia: Skia, regular, bold }, paper));
        const source = { uri: await storage.files.getUri(photoPath), name: title };
        await addDraftPhoto(storage, { draftId, pageId: randomUUID(), source }, { signal });
      });
    }
    await renameScan(storage, await saveDraft(storage, { draftId }), title);
    startRecognition();
  }
}
