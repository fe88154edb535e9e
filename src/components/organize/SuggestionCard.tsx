import { StyleSheet, View } from 'react-native';
import { ScanThumbnail } from '@/components/library/ScanThumbnail';
import { AppText, Button, Card, Icon, Touchable } from '@/components/ui';
import { messages } from '@/i18n';
import type { Suggestion } from '@/services/organize';
import { removeSuggestions, toggleKeepsTitle } from '@/store/organizeStore';
import { radii, TOUCH_TARGET, usePalette } from '@/theme';

interface SuggestionCardProps {
  suggestion: Suggestion;
  onAccept: () => void;
}

export function SuggestionCard({ suggestion, onAccept }: SuggestionCardProps) {
  const palette = usePalette();
  const { scan, title, keepsTitle, folderName, isNewFolder, tags } = suggestion;
  const resultingTitle = keepsTitle || title === null ? scan.title : title;
  return (
    <Card role="group" aria-label={resultingTitle} style={styles.card}>
      <View style={styles.summary}>
        <ScanThumbnail scan={scan} />
        <View style={styles.details}>
          <AppText variant="titleSmall">{resultingTitle}</AppText>
          {folderName !== null && (
            <View style={styles.row}>
              <Icon name="folder" size={16} color="brandText" />
              <AppText variant="labelLarge" color="brandText" style={styles.shrinkingText}>
                {folderName}
              </AppText>
              {isNewFolder && (
                <AppText
                  variant="labelSmall"
                  color="successText"
                  style={[styles.pill, { backgroundColor: palette.successTint }]}
                >
                  {messages.organize.newFolder}
                </AppText>
              )}
            </View>
          )}
          <View style={[styles.row, styles.tags]}>
            {tags.map((tag) => (
              <AppText
                key={tag}
                variant="labelSmall"
                style={[styles.pill, { backgroundColor: palette.control }]}
              >
                {tag}
              </AppText>
            ))}
          </View>
        </View>
      </View>
      {title !== null && title !== scan.title && (
        <Touchable
          role="checkbox"
          aria-checked={keepsTitle}
          onPress={() => toggleKeepsTitle(scan.id)}
          style={[styles.row, styles.keepTitle]}
        >
          <Icon
            name={keepsTitle ? 'checkbox' : 'square-outline'}
            size={20}
            color={keepsTitle ? 'brandText' : 'secondaryText'}
          />
          <AppText
            variant="bodySmall"
            color="secondaryText"
            numberOfLines={2}
            style={styles.shrinkingText}
          >
            {messages.organize.keepTitle(scan.title)}
          </AppText>
        </Touchable>
      )}
      <View style={styles.buttons}>
        <Button
          variant="neutral"
          label={messages.organize.reject}
          onPress={() => removeSuggestions([suggestion], 'rejected')}
          style={styles.button}
        />
        <Button
          variant="tonal"
          icon="checkmark"
          label={messages.organize.accept}
          onPress={onAccept}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 12, borderRadius: radii.tile },
  summary: { flexDirection: 'row', gap: 12 },
  details: { flex: 1, gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  tags: { flexWrap: 'wrap' },
  pill: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
  },
  keepTitle: { minHeight: TOUCH_TARGET, marginVertical: -6 },
  shrinkingText: { flexShrink: 1 },
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flex: 1, minHeight: TOUCH_TARGET },
});
