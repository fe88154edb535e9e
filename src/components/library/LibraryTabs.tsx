import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '@/components/ui';
import { messages } from '@/i18n';
import { contentColumn, usePalette } from '@/theme';

const LIBRARY_TABS = ['scans', 'folders'] as const;
export type LibraryTab = (typeof LIBRARY_TABS)[number];

interface LibraryTabsProps extends PropsWithChildren {
  activeTab: LibraryTab;
  onChange: (tab: LibraryTab) => void;
}

/** Underlined tabs. `children` are shown at the end of the row. */
export function LibraryTabs({ activeTab, onChange, children }: LibraryTabsProps) {
  const palette = usePalette();
  return (
    <View style={[styles.bar, { backgroundColor: palette.card, borderColor: palette.border }]}>
      <View style={styles.content}>
        <View role="tablist" style={styles.tabs}>
          {LIBRARY_TABS.map((tab) => {
            const isActive = tab === activeTab;
            const borderColor = isActive ? palette.brandText : palette.transparent;
            return (
              <Touchable
                key={tab}
                role="tab"
                aria-selected={isActive}
                onPress={() => onChange(tab)}
                style={[styles.tab, { borderColor }]}
              >
                <AppText variant="titleSmall" color={isActive ? 'text' : 'secondaryText'}>
                  {messages.library.tabs[tab]}
                </AppText>
              </Touchable>
            );
          })}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  content: {
    ...contentColumn,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingLeft: 20,
    paddingRight: 2,
  },
  tabs: { flexDirection: 'row', gap: 20 },
  tab: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingTop: 3,
    borderBottomWidth: 3,
  },
});
