import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { DISCLAIMER_TEXT } from '@/components/ui/disclaimer';
import { IconTile, type IconName } from '@/components/ui/icon';
import { Logo } from '@/components/ui/logo';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

const BENEFITS: { icon: IconName; title: string; description: string }[] = [
  {
    icon: 'columns',
    title: 'Compare models side by side',
    description: 'See where they agree and where they split.',
  },
  {
    icon: 'gauge',
    title: 'Read a market at a glance',
    description: 'U.S. stocks, Korean stocks and crypto.',
  },
  {
    icon: 'bell',
    title: 'Know when direction changes',
    description: 'One alert when your asset turns, no noise.',
  },
];

// Below this window height the introduction is shortened, to keep the disclaimer and its button in view.
const MIN_FULL_LAYOUT_HEIGHT = 740;

export function OnboardingScreen({ onAccept }: { onAccept: () => void }) {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  return (
    <Screen hasBottomInset>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow p-4">
        <View className={`grow justify-center ${isCompact ? 'gap-4 pb-4' : 'gap-8 pb-8'}`}>
          <View className="items-center">
            <Logo size={isCompact ? 56 : 88} />
            <Text role="heading" variant="screenTitle" className={isCompact ? 'mt-2' : 'mt-4'}>
              Polyvane
            </Text>
            {!isCompact && (
              <Text variant="lead" className="mt-2 text-center">
                One chart, several AI models,{'\n'}one clear reading after every close.
              </Text>
            )}
          </View>
          <View className={isCompact ? 'max-w-full gap-2 self-center' : 'gap-5 px-2'}>
            {BENEFITS.map(({ icon, title, description }) => (
              <View key={title} accessible className="flex-row items-center gap-3.5">
                <IconTile name={icon} />
                <View className="shrink">
                  <Text variant="rowTitle">{title}</Text>
                  {!isCompact && (
                    <Text variant="label" weight="regular">
                      {description}
                    </Text>
                  )}
                </View>
              </View>
            ))}
          </View>
        </View>
        <Card accent="warning" className="gap-2">
          <CardHeader title="Before you start" icon="info" iconColor="warning" />
          <Text>{DISCLAIMER_TEXT}</Text>
        </Card>
        <Button label="I understand" onPress={onAccept} className="mt-4" />
      </ScrollView>
    </Screen>
  );
}
