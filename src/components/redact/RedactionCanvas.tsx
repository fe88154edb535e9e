import { PageViewer } from '@/components/viewer/PageViewer';
import type { Detection, Page } from '@/core/model';
import { findNearestTarget, findTapTarget, type PageTap } from '@/core/redaction';
import { ActiveBox } from './ActiveBox';
import { DetectionBox } from './DetectionBox';
import { useBoxDrag } from './useBoxDrag';
import type { Editor } from './useRedactionEditor';
import { useTextBlocks } from './useTextBlocks';

interface RedactionCanvasProps {
  pages: Page[];
  editor: Editor;
}

function isTappedWord({ category, matchedText, hidden }: Detection): boolean {
  return category === 'manual' && matchedText !== null && hidden;
}

/** The current page with its boxes, and the gestures that edit them. */
export function RedactionCanvas({ pages, editor }: RedactionCanvasProps) {
  const { pageDetections, selectedDetection, isDrawing, edits } = editor;
  const textQuery = useTextBlocks(editor.page);
  const { draggedBox, dragHandler } = useBoxDrag({
    isDrawing,
    selectedBox: selectedDetection?.box,
    onDrop(box) {
      if (isDrawing) editor.addBox(box);
      else if (selectedDetection) editor.setBox(selectedDetection, box);
    },
  });

  async function handleTap(tap: PageTap) {
    // A tap can come before the page's words have loaded.
    const textBlocks = textQuery.data ?? (await textQuery.refetch()).data ?? [];
    const target = findTapTarget(pageDetections, textBlocks, tap);
    if (!target) {
      editor.selectBox();
    } else if ('word' in target) {
      editor.hideText(target.word);
    } else if (isTappedWord(target.detection)) {
      editor.deleteBox(target.detection);
    } else {
      editor.toggleBox(target.detection);
      editor.selectBox(target.detection);
    }
  }

  return (
    <PageViewer
      pages={pages}
      pageIndex={editor.pageIndex}
      imagePath={editor.page.processedPath}
      dragHandler={dragHandler}
      onPageChange={editor.selectPage}
      onTap={handleTap}
      onLongPress={(tap) => editor.selectBox(findNearestTarget(pageDetections, tap))}
      overlay={
        <>
          {pageDetections
            .filter((detection) => detection !== selectedDetection)
            .map((detection) => (
              <DetectionBox key={detection.id} {...detection} redactionStyle={edits.style} />
            ))}
          <ActiveBox
            key={selectedDetection?.id}
            detection={selectedDetection}
            draggedBox={draggedBox}
            redactionStyle={edits.style}
          />
        </>
      }
    />
  );
}
