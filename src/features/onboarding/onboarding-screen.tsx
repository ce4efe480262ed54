import { ScrollView, View } from 'react-native';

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

export function OnboardingScreen({ onAccept }: { onAccept: () => void }) {
  return (
    <Screen hasBottomInset>
      {/* The button scrolls with the disclaimer, so it cannot be reached before the text has been on screen. */}
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow p-4">
        <View className="grow justify-center gap-8 pb-8 pt-2">
          <View className="items-center">
            <Logo size={88} />
            <Text role="heading" variant="screenTitle" className="mt-4">
              Polyvane
            </Text>
            <Text variant="lead" className="mt-2 text-center">
              One chart, several AI models,{'\n'}one clear reading after every close.
            </Text>
          </View>
          <View className="gap-5 px-2">
            {BENEFITS.map(({ icon, title, description }) => (
              <View key={title} accessible className="flex-row items-center gap-3.5">
                <IconTile name={icon} />
                <View className="flex-1">
                  <Text variant="rowTitle">{title}</Text>
                  <Text variant="label" weight="regular">
                    {description}
                  </Text>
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
