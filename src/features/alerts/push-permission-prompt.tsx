import { useState, type ReactElement } from 'react';
import { z } from 'zod';

import { Dialog } from '@/components/ui/dialog';
import { useServices } from '@/services/context';
import { defineStoredValue, useStoredValueHandle } from '@/storage/stored-value';

import { usePushPermission } from './use-push-permission';

const WAS_PUSH_OFFERED = defineStoredValue({
  name: 'wasPushOffered',
  scope: 'device',
  schema: z.boolean(),
  defaultValue: false,
});

interface PushPermissionPrompt {
  /** Shows the dialog, once per installation, if the system can still ask for permission. */
  offerPushPermission: () => void;
  pushPermissionDialog: ReactElement;
}

/** Gives the reason for notifications before the system's own prompt, which iOS shows only once. */
export function usePushPermissionPrompt(): PushPermissionPrompt {
  const { push } = useServices();
  const { requestPermission } = usePushPermission();
  const wasOffered = useStoredValueHandle(WAS_PUSH_OFFERED);
  const [isVisible, setIsVisible] = useState(false);

  async function offerPushPermission(): Promise<void> {
    if (wasOffered.get() || (await push.getPermission()) !== 'undetermined') return;
    setIsVisible(true);
  }

  function closeDialog(): void {
    setIsVisible(false);
    void wasOffered.set(true);
  }

  const pushPermissionDialog = (
    <Dialog
      isVisible={isVisible}
      title="Know when it turns"
      message="Polyvane sends one notification when the models change direction on an asset you follow, such as Bullish to Bearish. Alerts reach your inbox either way."
      confirmLabel="Turn on notifications"
      cancelLabel="Not now"
      onConfirm={() => {
        closeDialog();
        void requestPermission();
      }}
      onCancel={closeDialog}
    />
  );

  return { offerPushPermission, pushPermissionDialog };
}
