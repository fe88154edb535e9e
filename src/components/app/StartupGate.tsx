import Ionicons from '@expo/vector-icons/Ionicons';
import { useQuery } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren } from 'react';
import { ErrorState, Screen } from '@/components/ui';
import { openStorage } from '@/services/openStorage';
import { initializeApp } from '@/store/initializeApp';
import { fontSources } from '@/theme';

/** Renders `children` once fonts and storage are ready. A failure never resets any data. */
export function StartupGate({ children }: PropsWithChildren) {
  const [areFontsLoaded, fontError] = useFonts({ ...fontSources, ...Ionicons.font });
  const startup = useQuery({
    queryKey: ['startup'],
    queryFn: () => openStorage().then(initializeApp),
  });
  const isLoading = startup.isPending || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (startup.isSuccess) return children;
  // Retry reloads, because SQLite's web worker cannot be initialised a second time.
  return (
    <Screen>
      <ErrorState error={startup.error} onRetry={reloadAppAsync} />
    </Screen>
  );
}
