import { useState } from 'react';

import { useToast } from '@/components/ui/toast';
import { useSession } from '@/features/auth/session-context';

import { DeleteAccountSheet } from './delete-account-sheet';
import { SettingsGroup } from './settings-group';
import { ActionRow } from './settings-row';

export function AccountActions() {
  const { signOut } = useSession();
  const { showToast } = useToast();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function handleSignOut(): void {
    signOut().then(
      () => showToast({ message: 'You’re signed out.' }),
      () => showToast({ message: 'We couldn’t sign you out. Please try again.' }),
    );
  }

  return (
    <>
      <SettingsGroup title="Account">
        <ActionRow icon="signOut" label="Sign out" onPress={handleSignOut} />
        <ActionRow
          icon="trash"
          color="priceNegative"
          label="Delete account"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </SettingsGroup>
      <DeleteAccountSheet isVisible={isConfirmingDeletion} onClose={() => setIsConfirmingDeletion(false)} />
    </>
  );
}
