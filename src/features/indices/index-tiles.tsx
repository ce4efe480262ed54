import { View } from 'react-native';

import type { IndexValues } from '@/api/types';
import { Card } from '@/components/ui/card';
import { Pressable } from '@/components/ui/pressable';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useIsNarrowLayout } from '@/components/ui/use-is-narrow-layout';

import { CANDLE_INDICES, type IndexDefinition } from './index-definitions';
import { describeIndex } from './index-text';

type IndexTilesProps = { values: IndexValues; onPress: (definition: IndexDefinition) => void };

export function IndexTiles({ values, onPress }: IndexTilesProps) {
  const isNarrow = useIsNarrowLayout();

  return (
    <View className="flex-row gap-2">
      {CANDLE_INDICES.map((definition) => {
        const { value, zone } = definition.getReading(values);
        return (
          <Pressable
            key={definition.name}
            aria-label={describeIndex(definition, values)}
            onPress={() => onPress(definition)}
            className="flex-1"
          >
            <Card padding="none" className={`gap-1 py-3 ${isNarrow ? 'pl-2.5 pr-2' : 'px-3'}`}>
              <Text variant="caption" weight="semibold" numberOfLines={1} adjustsFontSizeToFit>
                {definition.shortTitle}
              </Text>
              <View className={isNarrow ? 'pb-1' : 'flex-row items-baseline gap-1.5'}>
                <Text variant="tileValue">{value}</Text>
                <Text variant="caption">{zone.label}</Text>
              </View>
              <ProgressBar percent={value} />
            </Card>
          </Pressable>
        );
      })}
    </View>
  );
}
