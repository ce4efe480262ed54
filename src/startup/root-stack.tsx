import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { colors } from '@/theme/colors';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.surface },
};

const SHEET_OPTIONS = { presentation: 'modal', animation: 'slide_from_bottom' } as const;

export function RootStack() {
  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <Stack
        screenOptions={{ headerShown: false }}
        // An iOS sheet starts below the status bar, so it needs its own insets rather than the window's.
        screenLayout={({ options, children }) =>
          options.presentation === 'modal' ? <SafeAreaProvider>{children}</SafeAreaProvider> : children
        }
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="sign-in" options={SHEET_OPTIONS} />
        <Stack.Screen name="paywall" options={SHEET_OPTIONS} />
        <Stack.Screen
          name="auth/callback"
          options={{ presentation: 'transparentModal', animation: 'none' }}
        />
      </Stack>
    </ThemeProvider>
  );
}
