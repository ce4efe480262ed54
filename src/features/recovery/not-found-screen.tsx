import { router } from 'expo-router';

import { DetailHeader } from '@/components/ui/detail-header';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export function NotFoundScreen() {
  return (
    <Screen hasBottomInset>
      <DetailHeader />
      <EmptyState
        icon="search"
        title="We can’t find this page."
        message="The link you followed may be mistyped or out of date."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
