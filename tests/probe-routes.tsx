import { useQuery } from '@tanstack/react-query';
import { Slot, useLocalSearchParams } from 'expo-router';
import { Text } from 'react-native';

import { useApiClient } from '@/api/api-client-context';
import { useQueryState } from '@/api/query-state';
import * as rootLayout from '@/app/_layout';
import * as notFoundRoute from '@/app/+not-found';
import * as callbackRoute from '@/app/auth/callback';
import * as signInRoute from '@/app/sign-in';
import { Button } from '@/components/ui/button';
import { usePostSignInAction } from '@/features/auth/post-sign-in-action';
import { useSession } from '@/features/auth/session-context';
import { useRequestSignIn } from '@/features/auth/use-request-sign-in';

import { renderRoutes } from './render-app';

export const handleRestoreAction = jest.fn();

/** Shows the state of a query for `GET /probe`, whose body is `{ text }`. */
function HomeProbe() {
  const apiClient = useApiClient();
  const { userId, signOut } = useSession();
  const { status, data, offlineSince } = useQueryState(
    useQuery({ queryKey: ['probe'], queryFn: async () => (await apiClient.get('/probe')).data }),
  );
  return (
    <>
      <Text>Home of {userId ?? 'guest'}</Text>
      <Text>{status === 'content' ? data.text.trim() : status}</Text>
      {offlineSince !== null && <Text>offline</Text>}
      <Button label="Sign out" onPress={signOut} />
    </>
  );
}

function AssetProbe() {
  const { assetId } = useLocalSearchParams();
  const requestSignIn = useRequestSignIn();
  usePostSignInAction('restore', (action) => handleRestoreAction(assetId, action));
  return (
    <>
      <Text>Asset {assetId}</Text>
      <Button label="Restore" onPress={() => requestSignIn({ type: 'restore' })} />
    </>
  );
}

/** Renders the real root layout and sign-in routes around minimal screens that expose the shared state. */
export function renderProbeApp(url?: string, options?: Parameters<typeof renderRoutes>[2]) {
  const routes = {
    _layout: rootLayout,
    '+not-found': notFoundRoute,
    'auth/callback': callbackRoute,
    'sign-in': signInRoute,
    '(tabs)/_layout': () => <Slot />,
    '(tabs)/index': HomeProbe,
    'asset/[assetId]': AssetProbe,
    paywall: () => null,
  };
  return renderRoutes(routes, url, options);
}
