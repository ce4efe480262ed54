import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { Button } from './button';
import { Text } from './text';

type Toast = { message: string; action?: { label: string; onPress: () => void } };

const TOAST_DURATION_MS = 6000;
const TAB_BAR_CLEARANCE = 72;

const ToastContext = createContext<{ showToast: (toast: Toast) => void } | null>(null);

export function useToast(): { showToast: (toast: Toast) => void } {
  const context = use(ToastContext);
  if (!context) throw new Error('useToast must be called inside ToastProvider');
  return context;
}

/** Shows one toast at a time; a new one replaces the current one. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [context] = useState({ showToast: setToast });

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={context}>
      {children}
      {toast && (
        <ToastOverlay key={toast.message}>
          <ToastView {...toast} onDismiss={() => setToast(null)} />
        </ToastOverlay>
      )}
    </ToastContext>
  );
}

/** iOS presents sheets above the root view. An overlay covers the sheets that are open when it mounts. */
function ToastOverlay({ children }: { children: ReactNode }) {
  if (Platform.OS !== 'ios') return children;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}

function ToastView({ message, action, onDismiss }: Toast & { onDismiss: () => void }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="alert"
      className="absolute inset-x-4 min-h-[52px] flex-row items-center gap-3 rounded-card border border-border bg-progressTrack px-4"
      style={{ bottom: insets.bottom + TAB_BAR_CLEARANCE }}
    >
      <Text color="textPrimary" weight="medium" className="flex-1 py-3">
        {message}
      </Text>
      {action && (
        <Button
          variant="link"
          label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}
