import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

import type { FakeBilling } from './billing.fake';
import { DemoMenu } from './demo-menu';
import type { FakePush } from './push.fake';

const STATUS_DURATION_MS = 10_000;

/** Opens the dev menu. It takes a strip of its own above the screens, so it covers none of them. */
export function DemoMark({ push, billing }: { push: FakePush; billing: FakeBilling }) {
  const insets = useSafeAreaInsets();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [status, setStatus] = useState<string | null>(null);

  useEffect(() => {
    const timeout = setTimeout(() => setStatus(null), STATUS_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [status]);

  function finishAction(nextStatus: string) {
    setStatus(nextStatus);
    setIsMenuOpen(false);
  }

  return (
    <View className="bg-background" style={{ paddingTop: insets.top }}>
      <Pressable
        aria-label="Demo menu"
        className="flex-row items-center justify-center gap-2 px-4 pt-1.5"
        hitSlop={8}
        onPress={() => setIsMenuOpen(true)}
      >
        <Badge label="Demo" color="warning" leading={<Icon name="settings" size={13} color="warning" />} />
        {status && (
          <Text variant="caption" className="shrink">
            {status}
          </Text>
        )}
      </Pressable>
      <Sheet isVisible={isMenuOpen} title="Demo" onClose={() => setIsMenuOpen(false)}>
        <DemoMenu push={push} billing={billing} onActionDone={finishAction} />
      </Sheet>
    </View>
  );
}
