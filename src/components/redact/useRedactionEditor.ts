import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { Box } from '@/core/geometry';
import type { Detection, DetectionCategory, RedactionStyle } from '@/core/model';
import {
  addDetection,
  applyEdits,
  createEdits,
  createHistory,
  deleteDetection,
  getCoverBox,
  placeDetections,
  pushState,
  redoChange,
  setCategoriesHidden,
  setDetectionBox,
  toggleDetection,
  trimPunctuation,
  undoChange,
  type PrintedText,
  type RedactionEdits,
} from '@/core/redaction';
import { useSelectedPage } from '@/hooks/useSelectedPage';
import { playHaptic } from '@/platform/haptics';
import type { ScanRedaction } from '@/services/redaction';

export type Editor = ReturnType<typeof useRedactionEditor>;

/** The state of the Redact screen: unapplied edits with their history, and the selection. */
export function useRedactionEditor({ pages, style }: ScanRedaction, initialPageId?: string) {
  const [history, setHistory] = useState(() => createHistory(createEdits(style)));
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isDrawing, setIsDrawing] = useState(false);
  const { page, pageIndex, selectPage } = useSelectedPage(pages, initialPageId);

  const edits = history.present;
  const detectionsByPage = pages.map(({ id, storedDetections, corners }) =>
    placeDetections(applyEdits(id, storedDetections, edits), corners),
  );
  const scanDetections = detectionsByPage.flat();
  const pageDetections = detectionsByPage[pageIndex];

  function recordEdit(change: (edits: RedactionEdits) => RedactionEdits) {
    playHaptic('selection');
    setHistory((current) => pushState(current, change(current.present)));
  }

  function addBox(box: Box, matchedText: string | null = null) {
    const id = randomUUID();
    recordEdit((current) => addDetection(current, page, { id, box, matchedText }));
    setSelectedId(id);
    setIsDrawing(false);
  }

  return {
    edits,
    page,
    pageIndex,
    detectionsByPage,
    scanDetections,
    pageDetections,
    selectedDetection: pageDetections.find(({ id }) => id === selectedId),
    isDrawing,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    selectPage,
    selectBox: (detection?: Detection) => setSelectedId(detection?.id ?? null),
    toggleDrawing() {
      setIsDrawing(!isDrawing);
      setSelectedId(null);
    },
    addBox,
    hideText: (text: PrintedText) => addBox(getCoverBox(text, page), trimPunctuation(text.text)),
    toggleBox: (detection: Detection) =>
      recordEdit((current) => toggleDetection(current, detection, pageDetections)),
    setBox: (detection: Detection, box: Box) =>
      recordEdit((current) => setDetectionBox(current, detection, box)),
    deleteBox: (detection: Detection) =>
      recordEdit((current) => deleteDetection(current, detection)),
    setCategoriesHidden: (categories: readonly DetectionCategory[], hidden: boolean) =>
      recordEdit((current) => setCategoriesHidden(current, scanDetections, categories, hidden)),
    setStyle: (nextStyle: RedactionStyle) =>
      recordEdit((current) => ({ ...current, style: nextStyle })),
    undoEdit: () => setHistory(undoChange),
    redoEdit: () => setHistory(redoChange),
  };
}
