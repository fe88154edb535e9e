import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui';
import { messages } from '@/i18n';
import { textStyles, usePalette } from '@/theme';

const TAB_BAR_HEIGHT = 60;
const TABS = [
  { name: 'index', title: messages.common.tabs.home, icon: 'home' },
  { name: 'library', title: messages.common.tabs.library, icon: 'folder' },
  { name: 'settings', title: messages.common.tabs.settings, icon: 'settings' },
] as const;

export default function TabsLayout() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: palette.brandText,
        tabBarInactiveTintColor: palette.secondaryText,
        tabBarLabelStyle: textStyles.labelSmall,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 2,
          backgroundColor: palette.card,
          borderTopWidth: 0,
          boxShadow: `0 -2px 8px ${palette.shadow}`,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) =>
              focused ? (
                <Icon name={icon} color="brandText" />
              ) : (
                <Icon name={`${icon}-outline`} color="secondaryText" />
              ),
          }}
        />
      ))}
    </Tabs>
  );
}
