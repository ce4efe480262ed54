import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { useApiClient } from '@/api/api-client-context';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useToast } from '@/components/ui/toast';
import { useAccount } from '@/features/account/use-account';
import { useSession } from '@/features/auth/session-context';
import { useExternalLinks } from '@/features/subscription/use-external-links';

function useDeleteAccount() {
  const apiClient = useApiClient();
  const { signOut } = useSession();
  const { showToast } = useToast();
  return useMutation({
    mutationFn: () => apiClient.delete('/account'),
    onSuccess: async () => {
      await signOut();
      showToast({ message: 'Your account has been deleted.' });
    },
  });
}

export function DeleteAccountSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const { mutate: deleteAccount, reset, isPending, isError } = useDeleteAccount();
  const subscription = useAccount().data?.subscription;
  const { openSubscriptionManagement } = useExternalLinks();

  function handleClose(): void {
    // A request that has been sent cannot be withdrawn, so the sheet stays to show its result.
    if (isPending) return;
    reset();
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} title="Delete your account?" onClose={handleClose}>
      <Text>Your watchlist, alerts and settings are deleted at once. This can’t be undone.</Text>
      <View className="mb-1 items-start rounded-inner bg-surfaceElevated px-3.5 pt-3">
        <Text variant="label" weight="regular" color="textSecondary">
          This doesn’t cancel a Plus subscription. Cancel it in your store account, or restore it to a new
          Polyvane account later.
        </Text>
        <Button
          variant="link"
          label="Manage subscription"
          onPress={() => openSubscriptionManagement(subscription?.store)}
        />
      </View>
      {isError && (
        <Notice isAnnounced message="We couldn’t delete your account. Check your connection and try again." />
      )}
      <Button variant="danger" label="Delete my account" isLoading={isPending} onPress={deleteAccount} />
      <Button variant="secondary" label="Cancel" disabled={isPending} onPress={handleClose} />
    </Sheet>
  );
}
