import { countDetections, isHidingAllCategories, type DetectionCount } from '@/core/redaction';
import { messages } from '@/i18n';
import type { Editor } from './useRedactionEditor';
import { ViewerBar } from './ViewerBar';

interface EditorStatusProps {
  editor: Editor;
  isRecognized: boolean;
}

const { status, hints } = messages.redact;

/** A scan that is not fully recognised must never read as if nothing was found. */
function getStatusText(count: DetectionCount, isRecognized: boolean): string {
  if (count.totalCount === 0) return isRecognized ? status.nothingFound : status.notChecked;
  const text = count.hiddenCount === 0 ? status.found(count.totalCount) : status.hidden(count);
  return isRecognized ? text : status.soFar(text);
}

function getHint(count: DetectionCount, { editor, isRecognized }: EditorStatusProps): string {
  if (editor.isDrawing) return hints.draw;
  if (!isRecognized && isHidingAllCategories(editor.edits)) return hints.hideLater;
  if (editor.page.ocrStatus !== 'done') return hints.unread;
  if (count.totalCount === 0) return hints.tapWord;
  return count.hiddenCount === 0 ? hints.tap : hints.adjust;
}

export function EditorStatus(props: EditorStatusProps) {
  const count = countDetections(props.editor.scanDetections);
  return (
    <ViewerBar
      title={getStatusText(count, props.isRecognized)}
      description={getHint(count, props)}
    />
  );
}
