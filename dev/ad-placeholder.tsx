import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { AdLabel } from '@/features/subscription/ad-label';

export function AdPlaceholder() {
  return (
    <View className="flex-1 flex-row items-center justify-center gap-2">
      <AdLabel />
      <Text variant="caption">Advertisement</Text>
    </View>
  );
}
