import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LibraryBrowser } from '@/components/library/LibraryBrowser';
import { Screen } from '@/components/ui';

export default function LibraryScreen() {
  return (
    <Screen>
      {/* Measures insets above the tab bar, so that the action row adds no room for the home bar. */}
      <SafeAreaProvider>
        <LibraryBrowser />
      </SafeAreaProvider>
    </Screen>
  );
}
