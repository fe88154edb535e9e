import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** A bottom sheet over the current screen. It is open while it is mounted. */
export function Sheet(props: SheetPanelProps) {
  return (
    <Overlay label={props.title} position="bottom" onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}
