import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '@/components/ui';
import { messages } from '@/i18n';
import { radii, usePalette } from '@/theme';

const FIELDS = [
  { labelWidth: 26, valueWidth: 70, isHidden: false },
  { labelWidth: 38, valueWidth: 58, isHidden: true },
  { labelWidth: 30, valueWidth: 88, isHidden: true },
];
const WATERMARK_OFFSETS = [-70, -10, -100, -40];

/** An identity card with its details covered, under a watermark. */
export function RedactedIdPicture() {
  const palette = usePalette();
  const paper = { backgroundColor: palette.paper, boxShadow: `0 6px 16px ${palette.shadow}` };
  const print = { backgroundColor: palette.inputBorder };
  const cover = { backgroundColor: palette.viewer };
  return (
    <View aria-hidden style={styles.picture}>
      <View style={[styles.card, styles.backCard, paper]} />
      <View style={[styles.card, styles.frontCard, paper]}>
        <View style={[styles.heading, { backgroundColor: palette.brand }]} />
        <View style={styles.content}>
          <View style={styles.portrait}>
            <View style={[StyleSheet.absoluteFill, styles.portraitBackground, print]} />
            <View style={[styles.face, cover]} />
            <View style={[styles.shoulders, print]} />
          </View>
          <View style={styles.fields}>
            {FIELDS.map(({ labelWidth, valueWidth, isHidden }) => (
              <View key={valueWidth} style={styles.field}>
                <View style={[styles.label, print, { width: labelWidth }]} />
                <View
                  style={[
                    isHidden ? [styles.hiddenValue, cover] : [styles.value, print],
                    { width: valueWidth },
                  ]}
                />
              </View>
            ))}
          </View>
        </View>
        <View style={styles.watermark}>
          {WATERMARK_OFFSETS.map((marginLeft) => (
            <AppText
              key={marginLeft}
              variant="labelSmall"
              color="brand"
              numberOfLines={1}
              allowFontScaling={false}
              style={{ marginLeft }}
            >
              {`${messages.home.firstRun.watermark}  ·  `.repeat(3)}
            </AppText>
          ))}
        </View>
      </View>
      <View
        style={[styles.badge, { backgroundColor: palette.brand, borderColor: palette.brandTint }]}
      >
        <Icon name="shield-checkmark" size={20} color="onBrand" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: 184, height: 114, marginVertical: 8 },
  card: { position: 'absolute', width: '100%', height: '100%', borderRadius: radii.control },
  backCard: { opacity: 0.55, transform: [{ rotate: '6deg' }] },
  frontCard: { padding: 13, gap: 11, overflow: 'hidden', transform: [{ rotate: '-4deg' }] },
  heading: { width: 76, height: 7, borderRadius: radii.pill },
  content: { flex: 1, flexDirection: 'row', gap: 12 },
  portrait: { width: 54, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  portraitBackground: { opacity: 0.25, borderRadius: 6 },
  face: { width: 32, height: 38, borderRadius: 2 },
  shoulders: { width: 44, height: 20, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
  fields: { justifyContent: 'space-between' },
  field: { gap: 3 },
  label: { height: 3, borderRadius: radii.pill, opacity: 0.45 },
  value: { height: 7, borderRadius: radii.pill },
  hiddenValue: { height: 13, borderRadius: 2 },
  watermark: {
    position: 'absolute',
    top: -8,
    left: -20,
    width: 240,
    gap: 20,
    opacity: 0.45,
    transform: [{ rotate: '-20deg' }],
  },
  badge: {
    position: 'absolute',
    right: -20,
    bottom: -8,
    padding: 8,
    borderRadius: radii.pill,
    borderWidth: 3,
  },
});
