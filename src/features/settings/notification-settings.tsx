import { openSettings } from 'expo-linking';

import type { AccountResponse } from '@/api/types';
import { useToast } from '@/components/ui/toast';
import { useUpdateAccount, type AccountSettings } from '@/features/account/use-account';
import { usePushPermission } from '@/features/alerts/use-push-permission';

import { SettingsGroup } from './settings-group';
import { ActionRow, SwitchRow } from './settings-row';

export function NotificationSettings({ account }: { account: AccountResponse }) {
  const { status, requestPermission } = usePushPermission();
  const { mutateAsync: updateAccount } = useUpdateAccount();
  const { showToast } = useToast();

  function saveSettings(settings: AccountSettings): void {
    updateAccount(settings).catch(() =>
      showToast({ message: 'We couldn’t save that change. Check your connection and try again.' }),
    );
  }

  function openSystemSettings(): void {
    openSettings().catch(() =>
      showToast({ message: 'Open your phone’s settings and allow notifications for Polyvane.' }),
    );
  }

  return (
    <SettingsGroup title="Notifications">
      {status === 'denied' && (
        <ActionRow
          icon="bellOff"
          color="warning"
          label="Enable in system settings"
          description="Alerts still reach your inbox."
          trailingIcon="externalLink"
          onPress={openSystemSettings}
        />
      )}
      {status === 'undetermined' && account.pushEnabled && (
        <ActionRow
          icon="bellOff"
          color="accent"
          label="Allow on this phone"
          description="Hear when an asset changes direction."
          trailingIcon="chevronRight"
          onPress={requestPermission}
        />
      )}
      <SwitchRow
        icon="bell"
        label="Push notifications"
        description="All notifications on this account"
        value={account.pushEnabled}
        onValueChange={(pushEnabled) => saveSettings({ pushEnabled })}
      />
      <SwitchRow
        icon="sparkles"
        label="Results ready"
        description="Once per market, after each close"
        value={account.digestEnabled}
        disabled={!account.pushEnabled}
        onValueChange={(digestEnabled) => saveSettings({ digestEnabled })}
      />
    </SettingsGroup>
  );
}
