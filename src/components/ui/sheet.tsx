import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { Text } from './text';

type SheetProps = { isVisible: boolean; title: string; onClose: () => void; children: ReactNode };

/** A bottom sheet, closed by its button, the backdrop, Android's back button or VoiceOver's escape gesture. */
export function Sheet({ isVisible, title, onClose, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View className="flex-1 bg-scrim/70" style={{ paddingTop: insets.top }} onAccessibilityEscape={onClose}>
        <Pressable aria-hidden tabIndex={-1} className="min-h-11 grow" onPress={onClose} />
        <View
          className="shrink rounded-t-3xl border border-b-0 border-border bg-surface"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center gap-3 px-5 pb-2 pt-4">
            <Text role="heading" variant="emptyTitle" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3 px-5 pb-6">
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}
