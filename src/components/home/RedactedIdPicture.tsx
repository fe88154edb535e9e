import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '@/components/ui';
import { messages } from '@/i18n';
import { radii, usePalette } from '@/theme';

const FIELDS = [
  { labelWidth: 26, valueWidth: 70, isHidden: false },
  { labelWidth: 38, valueWidth: 58, isHidden: true },
  { labelWidth: 30, valueWidth: 88, isHidden: true },
];
const WATERMARK_OFFSETS = [-24, -4, -38, -16, -30, 0];
const WATERMARK_WORD_WIDTHS = [18, 24, 38, 20, 28, 16, 34, 22];

/** An identity card with its details covered, under a watermark. */
export function RedactedIdPicture() {
  const palette = usePalette();
  const paper = { backgroundColor: palette.paper, boxShadow: `0 6px 16px ${palette.shadow}` };
  const print = { backgroundColor: palette.inputBorder };
  const brand = { backgroundColor: palette.brand };
  const cover = { backgroundColor: palette.viewer };
  return (
    <View aria-hidden style={styles.picture}>
      <View style={[styles.card, styles.backCard, paper]} />
      <View style={[styles.card, styles.frontCard, paper]}>
        <View style={[styles.heading, brand]} />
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
            <View key={marginLeft} style={[styles.watermarkLine, { marginLeft }]}>
              {WATERMARK_WORD_WIDTHS.map((width) => (
                <View key={width} style={[styles.watermarkWord, brand, { width }]} />
              ))}
            </View>
          ))}
        </View>
      </View>
      <View style={[styles.stamp, brand, { borderColor: palette.brandTint }]}>
        <Icon name="shield-checkmark" size={14} color="onBrand" />
        <AppText variant="labelSmall" color="onBrand" allowFontScaling={false}>
          {messages.home.firstRun.watermark}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: 184, height: 114, marginTop: 8, marginBottom: 16 },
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
    top: -6,
    width: 240,
    gap: 22,
    opacity: 0.22,
    transform: [{ rotate: '-22deg' }],
  },
  watermarkLine: { flexDirection: 'row', gap: 6 },
  watermarkWord: { height: 5, borderRadius: radii.pill },
  stamp: {
    position: 'absolute',
    right: -36,
    bottom: -18,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
});
