import Constants from 'expo-constants';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppearanceCard } from '@/components/settings/AppearanceCard';
import { BackupRows } from '@/components/settings/BackupRows';
import { DeleteAllDataRow } from '@/components/settings/DeleteAllDataRow';
import { LockRow } from '@/components/settings/LockRow';
import { SubscriptionCard } from '@/components/settings/SubscriptionCard';
import { AppText, ListRow, Screen, ScrollContent, SectionLabel } from '@/components/ui';
import { messages } from '@/i18n';
import { getServices } from '@/store/servicesStore';
import { contentColumn, GUTTER } from '@/theme';

export default function SettingsScreen() {
  const { sections, hiddenWords, watermarks, privacy, licenses, version } = messages.settings;
  const { ExtraSettingsSection } = getServices();
  const paddingTop = useSafeAreaInsets().top + GUTTER;
  return (
    <Screen>
      <AppText role="heading" variant="headlineLarge" style={[styles.title, { paddingTop }]}>
        {messages.common.tabs.settings}
      </AppText>
      <ScrollContent>
        <SubscriptionCard />

        <SectionLabel>{sections.protection}</SectionLabel>
        <LockRow />
        <ListRow
          icon="eye-off-outline"
          title={hiddenWords.title}
          description={hiddenWords.help}
          onPress={() => router.push('/settings/hidden-words')}
        />
        <ListRow
          icon="water-outline"
          title={watermarks.title}
          description={watermarks.help}
          onPress={() => router.push('/settings/watermarks')}
        />

        <SectionLabel>{sections.backup}</SectionLabel>
        <BackupRows />

        <SectionLabel>{sections.general}</SectionLabel>
        <AppearanceCard />
        <ListRow
          icon="shield-checkmark-outline"
          title={privacy.title}
          onPress={() => router.push('/settings/privacy')}
        />
        <ListRow
          icon="reader-outline"
          title={licenses.title}
          onPress={() => router.push('/settings/licenses')}
        />

        {ExtraSettingsSection && <ExtraSettingsSection />}

        <SectionLabel color="dangerText">{sections.danger}</SectionLabel>
        <DeleteAllDataRow />

        <AppText variant="bodySmall" color="secondaryText" centered style={styles.version}>
          {version(Constants.expoConfig?.version ?? '')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { ...contentColumn, paddingHorizontal: 20, paddingBottom: 4 },
  version: { paddingVertical: GUTTER },
});
