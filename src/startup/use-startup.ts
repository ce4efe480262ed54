import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { Services } from '@/services/context';
import { fonts } from '@/theme/fonts';

import { restoreAppRuntime, type AppRuntime } from './app-runtime';

type Startup =
  { status: 'loading' } | { status: 'failed'; retry: () => void } | { status: 'ready'; runtime: AppRuntime };

const LOADING: Startup = { status: 'loading' };

/** Loads the fonts and the stored state behind the splash screen. */
export function useStartup(services: Services): Startup {
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const [restoration, setRestoration] = useState<Startup>(LOADING);

  useEffect(() => {
    if (restoration.status !== 'loading') return;
    restoreAppRuntime(services).then(
      (runtime) => setRestoration({ status: 'ready', runtime }),
      (error: unknown) => {
        console.error('Restoring the stored state failed.', error);
        setRestoration({ status: 'failed', retry: () => setRestoration(LOADING) });
      },
    );
  }, [services, restoration.status]);

  // After a font error the text falls back to the system font.
  const startup = areFontsLoaded || fontError ? restoration : LOADING;

  useEffect(() => {
    if (startup.status !== 'loading') SplashScreen.hide();
  }, [startup.status]);

  return startup;
}
