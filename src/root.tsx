import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RecoveryScreen } from '@/features/recovery/recovery-screen';
import type { Services } from '@/services/context';
import { AppProviders } from '@/startup/app-providers';
import { useStartup } from '@/startup/use-startup';
import { colors } from '@/theme/colors';

import './global.css';

const routeContext = require.context('./app', true, /\.tsx$/);

void SplashScreen.preventAutoHideAsync();
void SystemUI.setBackgroundColorAsync(colors.background);

interface RootProps {
  services: Services;
  /** Rendered above every screen, inside the app's providers. */
  banner?: ReactNode;
}

export function Root({ services, banner }: RootProps) {
  const startup = useStartup(services);
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      {startup.status === 'failed' && <RecoveryScreen onRetry={startup.retry} />}
      {startup.status === 'ready' && (
        <AppProviders services={services} runtime={startup.runtime}>
          {banner}
          <ExpoRoot context={routeContext} />
        </AppProviders>
      )}
    </SafeAreaProvider>
  );
}
