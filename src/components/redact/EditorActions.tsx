import { ActionRow } from '@/components/ui';
import { messages } from '@/i18n';
import type { Editor } from './useRedactionEditor';

interface EditorActionsProps {
  editor: Editor;
  onOpenList: () => void;
}

const { redact } = messages;

export function EditorActions({ editor, onOpenList }: EditorActionsProps) {
  const isBlurred = editor.edits.style === 'blur';
  return (
    <ActionRow
      actions={[
        {
          label: redact.draw,
          icon: 'create-outline',
          active: editor.isDrawing,
          onPress: editor.toggleDrawing,
        },
        {
          label: redact.blur,
          icon: 'water-outline',
          active: isBlurred,
          onPress: () => editor.setStyle(isBlurred ? 'solid' : 'blur'),
        },
        { label: redact.list.open, icon: 'list-outline', onPress: onOpenList },
        {
          label: redact.undo,
          icon: 'arrow-undo-outline',
          disabled: !editor.canUndo,
          onPress: editor.undoEdit,
        },
        {
          label: redact.redo,
          icon: 'arrow-redo-outline',
          disabled: !editor.canRedo,
          onPress: editor.redoEdit,
        },
      ]}
    />
  );
}
