import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui';
import { messages } from '@/i18n';
import { radii, usePalette } from '@/theme';
import { openShare } from './openShare';
import { ScanCaption } from './ScanCaption';
import { ScanThumbnail } from './ScanThumbnail';
import { ScanTouchable, type ScanItemProps } from './ScanTouchable';
import { SelectionMark } from './SelectionMark';

// On a narrower screen the title needs the room, and Share is still among the actions.
const MIN_WIDTH_FOR_SHARE_BUTTON = 360;

export function ScanRow(props: ScanItemProps) {
  const { scan, terms, selection, onShowActions } = props;
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  const selectionIndex = selection?.scanIds.indexOf(scan.id) ?? -1;
  const backgroundColor = selectionIndex < 0 ? palette.row : palette.brandTint;
  return (
    <View style={[styles.row, { backgroundColor }]}>
      <ScanTouchable {...props} style={styles.content}>
        <ScanThumbnail scan={scan} />
        <ScanCaption scan={scan} terms={terms} />
        {selection?.isActive && <SelectionMark index={selectionIndex} style={styles.mark} />}
      </ScanTouchable>
      {!selection?.isActive && (
        <>
          {width / fontScale >= MIN_WIDTH_FOR_SHARE_BUTTON && (
            <IconButton
              icon="share-outline"
              variant="subtle"
              label={messages.library.shareScan(scan.title)}
              onPress={() => openShare([scan.id])}
            />
          )}
          <IconButton
            icon="ellipsis-vertical"
            variant="subtle"
            label={messages.library.moreActions(scan.title)}
            onPress={() => onShowActions(scan)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.control },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 10,
    paddingRight: 0,
  },
  mark: { marginLeft: 'auto', marginRight: 14 },
});
