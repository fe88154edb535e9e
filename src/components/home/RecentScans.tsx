import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScanActions } from '@/components/library/ScanActions';
import { ScanRow } from '@/components/library/ScanRow';
import { AppText, Button, QueryView } from '@/components/ui';
import { listScanSummaries, type ScanSummary } from '@/db/library';
import { useStorageQuery } from '@/hooks/useStorageQuery';
import { messages } from '@/i18n';
import { FirstRunCard } from './FirstRunCard';

const RECENT_SCAN_COUNT = 5;

export function RecentScans() {
  const [actionsScan, setActionsScan] = useState<ScanSummary | null>(null);
  const scansQuery = useStorageQuery(['recentScans'], ({ database }) =>
    listScanSummaries(database, { order: 'newest' }, { limit: RECENT_SCAN_COUNT }),
  );
  if (scansQuery.data?.length === 0) return <FirstRunCard />;
  return (
    <QueryView query={scansQuery}>
      {(scans) => (
        <View style={styles.list}>
          <View style={styles.heading}>
            <AppText role="heading" variant="titleMedium" style={styles.title}>
              {messages.home.recent}
            </AppText>
            <Button
              variant="text"
              label={messages.home.seeAll}
              onPress={() => router.navigate('/library')}
            />
          </View>
          {scans.map((scan) => (
            <ScanRow key={scan.id} scan={scan} onShowActions={setActionsScan} />
          ))}
          {actionsScan && <ScanActions scan={actionsScan} onClose={() => setActionsScan(null)} />}
        </View>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', marginBottom: -8, marginRight: -10 },
  title: { flex: 1, marginLeft: 4 },
});
