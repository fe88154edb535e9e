import debounce from 'lodash.debounce';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { showErrorToast } from '@/store/toastStore';

const AUTOSAVE_DELAY_MS = 300;
const AUTOSAVE_MAX_DELAY_MS = 1500;

function createAutosave<Values>(saveEdits: (edits: Partial<Values>) => Promise<void>) {
  // Every save writes all edits so far, so a later save makes up for one that failed.
  let edits: Partial<Values> = {};
  let savedEdits = edits;

  async function flushEdits(): Promise<void> {
    if (edits === savedEdits) return;
    const pendingEdits = edits;
    try {
      await saveEdits(pendingEdits);
      savedEdits = pendingEdits;
    } catch (error) {
      showErrorToast(error);
    }
  }

  const scheduleFlush = debounce(flushEdits, AUTOSAVE_DELAY_MS, { maxWait: AUTOSAVE_MAX_DELAY_MS });

  function queueEdit(edit: Partial<Values>): void {
    edits = { ...edits, ...edit };
    void scheduleFlush();
  }

  return { queueEdit, flushEdits, getEdits: () => edits };
}

/**
 * Saves edits shortly after they are typed, and at once when the component unmounts or the app
 * leaves the foreground. `saveEdits` must keep its identity between renders.
 */
export function useAutosave<Values>(saveEdits: (edits: Partial<Values>) => Promise<void>) {
  const autosave = useMemo(() => createAutosave(saveEdits), [saveEdits]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', autosave.flushEdits);
    return () => {
      subscription.remove();
      void autosave.flushEdits();
    };
  }, [autosave]);

  return autosave;
}
