import { StyleSheet } from 'react-native';
import { AppText, Icon, THUMBNAIL_SIZE, Touchable } from '@/components/ui';
import { messages } from '@/i18n';
import { radii, usePalette } from '@/theme';

interface AddPageTileProps {
  onPress: () => void;
}

export function AddPageTile({ onPress }: AddPageTileProps) {
  const backgroundColor = usePalette().brandTint;
  return (
    <Touchable
      aria-label={messages.review.actions.addPage}
      onPress={onPress}
      style={[styles.tile, { backgroundColor }]}
    >
      <Icon name="add" size={26} color="brandText" />
      <AppText variant="labelSmall" color="brandText" maxFontSizeMultiplier={1.5}>
        {messages.common.add}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...THUMBNAIL_SIZE,
    marginHorizontal: 4,
    borderRadius: radii.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
