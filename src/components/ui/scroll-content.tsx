import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from './refresh-control';

type ScrollContentProps = {
  onRefresh: () => Promise<unknown>;
  /** Lets the end of the content scroll clear of the home indicator, on a screen without a tab bar. */
  hasBottomInset?: boolean;
  children: ReactNode;
};

/** A screen's column of cards, with pull to refresh. */
export function ScrollContent({ onRefresh, hasBottomInset, children }: ScrollContentProps) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      testID="scroll-content"
      refreshControl={refreshControl}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className="grow gap-3 px-4 pb-4" style={{ marginBottom: hasBottomInset ? insets.bottom : 0 }}>
        {children}
      </View>
    </ScrollView>
  );
}
