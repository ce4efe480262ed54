import { View } from 'react-native';

import { Text } from '@/components/ui/text';

export function AdLabel() {
  return (
    <View aria-hidden className="rounded border border-textMuted px-1 py-px">
      <Text variant="axis">AD</Text>
    </View>
  );
}
