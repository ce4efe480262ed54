import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { colors } from '@/theme/colors';

import type { IndexScale } from './index-scales';

/** The explanation of an index, above the range of each of its zones. */
export function IndexMethod({ method, scale }: { method: string; scale: IndexScale }) {
  return (
    <>
      <Text>{method}</Text>
      <View className="gap-2 rounded-inner bg-surfaceElevated p-3">
        {Object.values(scale.zones)
          .reverse()
          .map(({ label, color, min, max }) => (
            <View accessible key={label} className="flex-row items-center gap-2">
              <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[color] }} />
              <Text variant="label" color="textSecondary" className="flex-1">
                {label}
              </Text>
              <Text variant="caption" isTabular>
                {`${scale.formatValue(min)} to ${scale.formatValue(max)}`}
              </Text>
            </View>
          ))}
      </View>
    </>
  );
}
