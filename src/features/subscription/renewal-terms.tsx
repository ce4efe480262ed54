import { View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

import { useExternalLinks } from './use-external-links';

// The terms are pinned below the plans, which must stay reachable at the largest text size.
const MAX_FONT_SCALE = 1.3;

function TermsLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable role="link" onPress={onPress} className="min-h-11 justify-center px-2.5">
      <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} className="underline">
        {label}
      </Text>
    </Pressable>
  );
}

/** The statements and links that both stores require beside a subscription offer. */
export function RenewalTerms() {
  const { openLegalPage, openSubscriptionManagement } = useExternalLinks();
  return (
    <View>
      <Text
        variant="caption"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="-mb-2 max-w-[290px] self-center text-center"
      >
        Renews until you cancel in your store account. Polyvane also works without Plus.
      </Text>
      <View className="flex-row justify-center">
        <TermsLink label="Terms" onPress={() => openLegalPage('terms')} />
        <TermsLink label="Privacy" onPress={() => openLegalPage('privacy')} />
        <TermsLink label="Manage or cancel" onPress={() => openSubscriptionManagement()} />
      </View>
    </View>
  );
}
