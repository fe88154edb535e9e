import '@expo/metro-runtime';
import './configureZod';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import { AppProviders } from '@/components/app/AppProviders';
import { StartupGate } from '@/components/app/StartupGate';
import { LockGate } from '@/components/lock/LockGate';
import type { AppServices } from '@/services/appServices';
import { useServicesStore } from '@/store/servicesStore';

const routeContext = require.context('../app');

function App() {
  return (
    <AppProviders>
      <StartupGate>
        <LockGate>
          <ExpoRoot context={routeContext} />
        </LockGate>
      </StartupGate>
    </AppProviders>
  );
}

export function start(services: AppServices): void {
  // A browser's page translation would send the text of scans to its vendor.
  if (Platform.OS === 'web') document.body.translate = false;
  void preventAutoHideAsync();
  useServicesStore.setState({ services });
  registerRootComponent(App);
}
