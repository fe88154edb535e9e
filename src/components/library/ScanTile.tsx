import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui';
import { messages } from '@/i18n';
import { radii, usePalette } from '@/theme';
import { ScanCaption } from './ScanCaption';
import { ScanThumbnail } from './ScanThumbnail';
import { ScanTouchable, type ScanItemProps } from './ScanTouchable';
import { SelectionMark } from './SelectionMark';

const PADDING = 8;
const THUMBNAIL_HEIGHT = 124;

export function ScanTile(props: ScanItemProps) {
  const { scan, terms, selection, onShowActions } = props;
  const palette = usePalette();
  const selectionIndex = selection?.scanIds.indexOf(scan.id) ?? -1;
  const backgroundColor = selectionIndex < 0 ? palette.row : palette.brandTint;
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <ScanTouchable {...props} style={styles.content}>
        <ScanThumbnail scan={scan} style={styles.thumbnail} />
        <View style={styles.caption}>
          <ScanCaption scan={scan} terms={terms} />
        </View>
        {selection?.isActive && <SelectionMark index={selectionIndex} style={styles.mark} />}
      </ScanTouchable>
      {!selection?.isActive && (
        <View style={styles.actions}>
          <IconButton
            icon="ellipsis-vertical"
            variant="subtle"
            label={messages.library.moreActions(scan.title)}
            onPress={() => onShowActions(scan)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: radii.control },
  content: { flexGrow: 1, padding: PADDING, gap: PADDING },
  thumbnail: { height: THUMBNAIL_HEIGHT },
  caption: { paddingLeft: 2, paddingRight: 18 },
  mark: { position: 'absolute', top: 14, right: 14 },
  actions: { position: 'absolute', top: PADDING + THUMBNAIL_HEIGHT, right: -5 },
});
