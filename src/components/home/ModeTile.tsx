import { StyleSheet, View } from 'react-native';
import { MODE_APPEARANCE } from '@/components/library/modeAppearance';
import { AppText, Card, Icon, TintedIcon, Touchable } from '@/components/ui';
import type { ScanMode } from '@/core/model';
import { useStartScan } from '@/hooks/useStartScan';
import { messages } from '@/i18n';
import { fontFamilies, radii, TOUCH_TARGET, usePalette } from '@/theme';

interface ModeTileProps {
  mode: ScanMode;
}

export function ModeTile({ mode }: ModeTileProps) {
  const palette = usePalette();
  const { startCapture, startImport } = useStartScan();
  const { icon, tone } = MODE_APPEARANCE[mode];
  const label = messages.common.modes[mode];
  return (
    <Card style={[styles.tile, { boxShadow: `0 2px 8px ${palette.shadow}` }]}>
      <Touchable onPress={() => startCapture(mode)} style={styles.capture}>
        <View style={styles.icons}>
          <TintedIcon name={icon} tone={tone} size={56} />
          <Icon name="camera-outline" size={20} color="secondaryText" />
        </View>
        <AppText variant="titleSmall">{label}</AppText>
        <AppText variant="bodySmall" color="secondaryText">
          {messages.home.modeHelp[mode]}
        </AppText>
      </Touchable>
      <Touchable
        aria-label={messages.home.importMode(label)}
        onPress={() => startImport(mode)}
        style={[styles.import, { borderColor: palette.border }]}
      >
        <AppText variant="labelSmall" color="brandText" style={styles.importLabel}>
          {messages.home.importPhotos}
        </AppText>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, padding: 0, gap: 0, borderRadius: radii.tile },
  capture: { flexGrow: 1, padding: 12, gap: 1 },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 9 },
  import: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingLeft: 12, borderTopWidth: 1 },
  importLabel: { fontFamily: fontFamilies.semiBold },
});
