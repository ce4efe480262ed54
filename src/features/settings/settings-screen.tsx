import Constants from 'expo-constants';
import { ScrollView } from 'react-native';

import { useQueryState } from '@/api/query-state';
import { Card } from '@/components/ui/card';
import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/features/account/use-account';
import { useSession } from '@/features/auth/session-context';
import { SignInInvitation } from '@/features/auth/sign-in-invitation';

import { AboutSettings } from './about-settings';
import { AccountActions } from './account-actions';
import { NotificationSettings } from './notification-settings';
import { PlanCard } from './plan-card';
import { SettingsSkeleton } from './settings-skeleton';

export function SettingsScreen() {
  const isSignedIn = useSession().userId !== null;
  const accountQuery = useAccount();
  const state = useQueryState(accountQuery);

  function renderAccountSettings() {
    if (!isSignedIn) {
      return (
        <Card padding="none">
          <SignInInvitation
            icon="settings"
            title="Make Polyvane yours."
            message="Sign in to set your notifications and manage your subscription."
          />
        </Card>
      );
    }
    if (state.status === 'loading') return <SettingsSkeleton />;
    if (state.status === 'error') {
      return (
        <Card padding="none">
          <ErrorState title="We couldn’t load your account." onRetry={accountQuery.refetch} />
        </Card>
      );
    }
    return (
      <>
        <PlanCard subscription={state.data.subscription} />
        <NotificationSettings account={state.data} />
      </>
    );
  }

  return (
    <Screen title="Settings" subtitle="Your account and notifications" offlineSince={state.offlineSince}>
      <ScrollView contentContainerClassName="gap-4 px-4 pb-6">
        {renderAccountSettings()}
        <AboutSettings />
        {isSignedIn && <AccountActions />}
        <Text variant="caption" className="text-center">
          Polyvane {Constants.expoConfig?.version}
        </Text>
      </ScrollView>
    </Screen>
  );
}
