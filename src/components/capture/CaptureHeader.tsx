import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, IconButton, LightStatusBar } from '@/components/ui';
import { isMultiPageMode } from '@/core/capture';
import { navigateBack } from '@/hooks/navigateBack';
import type { CaptureFlow } from '@/hooks/useCaptureFlow';
import { messages } from '@/i18n';
import { usePalette } from '@/theme';
import { SideSteps } from './SideSteps';

interface CaptureHeaderProps extends PropsWithChildren {
  flow: CaptureFlow;
}

/** The mode, with the page counter or the side of the ID. `children` are its trailing controls. */
export function CaptureHeader({ flow, children }: CaptureHeaderProps) {
  const backgroundColor = usePalette().viewer;
  const paddingTop = useSafeAreaInsets().top + 6;
  const { mode } = flow.draft;
  return (
    <View style={[styles.header, { paddingTop, backgroundColor }]}>
      <LightStatusBar />
      <View style={styles.row}>
        <IconButton
          icon="close"
          variant="viewer"
          label={messages.common.close}
          onPress={navigateBack}
        />
        <View style={styles.titles}>
          <AppText role="heading" variant="titleMedium" color="onViewer" numberOfLines={1}>
            {flow.isRetake ? messages.review.retakePage : messages.common.modes[mode]}
          </AppText>
          {isMultiPageMode(mode) && !flow.isRetake && (
            <AppText accessibilityLiveRegion="polite" variant="bodySmall" color="onViewer">
              {messages.common.pageCount(flow.pageCount)}
            </AppText>
          )}
        </View>
        {children}
      </View>
      {flow.side !== 'none' && <SideSteps side={flow.side} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: 4, paddingRight: 10, paddingBottom: 8, gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  titles: { flex: 1 },
});
