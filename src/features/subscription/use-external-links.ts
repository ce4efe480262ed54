import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import type { Store } from '@/api/types';
import { useToast } from '@/components/ui/toast';
import { useServices } from '@/services/context';
import { colors } from '@/theme/colors';

const MANAGEMENT_URLS: Record<Store, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
};
const PHONE_STORE: Store = Platform.OS === 'android' ? 'play_store' : 'app_store';
const BROWSER_OPTIONS = { toolbarColor: colors.background, controlsColor: colors.accent };

interface ExternalLinks {
  openLegalPage: (page: 'terms' | 'privacy') => void;
  /** Opens the subscription list of `store`, by default this phone's store. */
  openSubscriptionManagement: (store?: Store) => void;
}

export function useExternalLinks(): ExternalLinks {
  const { apiUrl } = useServices();
  const { showToast } = useToast();
  const reportFailure = () => showToast({ message: 'We couldn’t open that page on this phone.' });

  return {
    openLegalPage(page) {
      openBrowserAsync(`${apiUrl}/${page}`, BROWSER_OPTIONS).catch(reportFailure);
    },
    openSubscriptionManagement(store = PHONE_STORE) {
      // The system, unlike the in-app browser, hands these URLs to the store's app.
      Linking.openURL(MANAGEMENT_URLS[store]).catch(reportFailure);
    },
  };
}
