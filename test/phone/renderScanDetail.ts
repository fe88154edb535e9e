import { fireEvent, screen } from '@testing-library/react-native';
import { recognizePendingPages } from '@/services/recognition/recognitionQueue';
import { seedScan } from '../helpers/seedScan';
import { createStandInEngines, createTextBlock } from '../standIns/recognition';
import { renderApp } from './renderApp';

export const SCAN_ID = 'letter';
export const LETTER_LINES = [
  createTextBlock('Signed by Rivera', { x: 0.1, y: 0.1, w: 0.4, h: 0.04 }),
  createTextBlock('Write to alex@mail.example', { x: 0.1, y: 0.4, w: 0.65, h: 0.04 }),
];

/**
 * Renders Scan Detail for a scan with one square page, which holds `LETTER_LINES`. A pending page stays
 * pending until `finishRecognition` is called.
 */
export async function renderScanDetail({ ocrStatus = 'done', mode = 'document', seed } = {}) {
  const recognitionEngines = createStandInEngines({ textBlocks: LETTER_LINES });
  let finishRecognition;
  if (ocrStatus === 'pending') {
    const faces = new Promise((resolve) => (finishRecognition = () => resolve([])));
    recognitionEngines.faceDetector.detect = () => faces;
  }

  const storage = await renderApp(`/scan/${SCAN_ID}`, {
    services: { recognitionEngines },
    async seed(emptyStorage) {
      const isDone = ocrStatus === 'done';
      const page = { width: 1000, height: 1000, ocrStatus: isDone ? 'pending' : ocrStatus };
      await seedScan(emptyStorage, { id: SCAN_ID, mode, pages: [page] });
      if (isDone) await recognizePendingPages(emptyStorage, recognitionEngines);
      await seed?.(emptyStorage);
    },
  });
  return { storage, finishRecognition };
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}
