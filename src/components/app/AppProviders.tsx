import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ComponentProps, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import type { IconName } from '@/components/ui';
import { useAppearanceStore } from '@/store/appearanceStore';
import { queryClient } from '@/store/queryClient';
import { darkTheme, lightTheme } from '@/theme';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => (
    <Ionicons name={name as IconName} size={size} color={color} aria-hidden />
  ),
};

export function AppProviders({ children }: PropsWithChildren) {
  const systemScheme = useColorScheme();
  const { appearance } = useAppearanceStore();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = isDark ? darkTheme : lightTheme;

  useEffect(() => {
    void setBackgroundColorAsync(theme.palette.screen);
  }, [theme]);

  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          {children}
        </PaperProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
