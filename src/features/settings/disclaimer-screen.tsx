import { ScrollView, View } from 'react-native';

import { Card, CardHeader } from '@/components/ui/card';
import { DetailHeader } from '@/components/ui/detail-header';
import { DISCLAIMER_TEXT } from '@/components/ui/disclaimer';
import { IconTile, type IconName } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { DISCLAIMER_ACCEPTED_AT } from '@/features/onboarding/disclaimer-acceptance';
import { formatDate } from '@/format/date';
import { useStoredValue } from '@/storage/stored-value';

const LIMITATIONS: { icon: IconName; title: string; description: string }[] = [
  {
    icon: 'chart',
    title: 'The models see only a chart',
    description: 'They read 120 daily candles. They know nothing of news, earnings or your finances.',
  },
  {
    icon: 'sparkles',
    title: 'A rating is an opinion',
    description: 'It looks 5 trading days ahead. Confidence is the model’s own estimate, not a probability.',
  },
  {
    icon: 'clock',
    title: 'Prices are not live',
    description: 'Everything updates after each market’s daily close, and data can be late or wrong.',
  },
];

export function DisclaimerScreen() {
  const [acceptedAt] = useStoredValue(DISCLAIMER_ACCEPTED_AT);
  return (
    <Screen hasBottomInset>
      <DetailHeader title="Disclaimer" />
      <ScrollView contentContainerClassName="gap-3 px-4 pb-6 pt-1">
        <Card accent="warning" className="gap-2">
          <CardHeader title="Not investment advice" icon="info" iconColor="warning" />
          <Text>{DISCLAIMER_TEXT}</Text>
        </Card>
        <Card className="gap-5">
          {LIMITATIONS.map(({ icon, title, description }) => (
            <View key={title} accessible className="flex-row gap-3.5">
              <IconTile name={icon} />
              <View className="flex-1 gap-0.5">
                <Text variant="rowTitle">{title}</Text>
                <Text color="textMuted">{description}</Text>
              </View>
            </View>
          ))}
        </Card>
        {acceptedAt && (
          <Text variant="caption" className="mt-1 text-center">
            You accepted this on {formatDate(acceptedAt)}.
          </Text>
        )}
      </ScrollView>
    </Screen>
  );
}
