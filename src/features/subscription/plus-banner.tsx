import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

import { AdLabel } from './ad-label';
import { useOpenPaywall } from './use-open-paywall';

// The largest font scale at which two lines fit the slot's fixed height.
const MAX_FONT_SCALE = 1.3;

/** Production's `AdBanner`: an advertisement for Polyvane Plus. */
export function PlusBanner() {
  const openPaywall = useOpenPaywall();
  return (
    <Pressable
      aria-label="Advertisement: Polyvane Plus. Every model’s reasoning, no ads."
      onPress={() => openPaywall('ads')}
      className="flex-1 flex-row items-center gap-2.5 px-4"
    >
      <Icon name="sparkles" color="modelAccent" />
      <View className="flex-1">
        <Text variant="label" color="textPrimary" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Get Polyvane Plus
        </Text>
        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Every model’s reasoning, no ads
        </Text>
      </View>
      <AdLabel />
      <Icon name="chevronRight" size={18} color="accent" />
    </Pressable>
  );
}
