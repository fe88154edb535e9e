import { Stack } from 'expo-router';
import { OverlayHost } from '@/components/app/OverlayHost';
import { useLaunchTasks } from '@/hooks/useLaunchTasks';
import { usePalette } from '@/theme';

export { RootErrorBoundary as ErrorBoundary } from '@/components/app/RootErrorBoundary';

export const unstable_settings = { anchor: '(tabs)' };

// These slide up like modals but stay in the stack: iOS presents a native modal above the lock screen.
const MODAL_ROUTES = ['capture', 'share', 'paywall'];

export default function RootLayout() {
  const palette = usePalette();
  useLaunchTasks();
  return (
    <OverlayHost>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          contentStyle: { backgroundColor: palette.screen },
          animation: MODAL_ROUTES.includes(route.name) ? 'slide_from_bottom' : 'default',
        })}
      />
    </OverlayHost>
  );
}
