import { router } from 'expo-router';
import { ModeGrid } from '@/components/home/ModeGrid';
import { RecentScans } from '@/components/home/RecentScans';
import { ResumeDraftCard } from '@/components/review/ResumeDraftCard';
import { AdBanner } from '@/components/subscription/AdBanner';
import { HeaderBand, IconButton, Screen, ScrollContent } from '@/components/ui';
import { messages } from '@/i18n';

export default function HomeScreen() {
  return (
    <Screen>
      <HeaderBand
        title={messages.common.appName}
        subtitle={messages.home.tagline}
        actions={
          <IconButton
            icon="search"
            variant="band"
            label={messages.home.searchScans}
            onPress={() => router.navigate({ pathname: '/library', params: { focus: 'search' } })}
          />
        }
      />
      <ScrollContent gap={12}>
        <ResumeDraftCard />
        <ModeGrid />
        <RecentScans />
      </ScrollContent>
      <AdBanner />
    </Screen>
  );
}
