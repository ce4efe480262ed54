import { Fragment } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const BENEFITS: { icon: IconName; label: string }[] = [
  { icon: 'columns', label: 'Every model’s reasoning and confidence' },
  { icon: 'star', label: 'Up to 100 assets with alerts' },
  { icon: 'chart', label: '90 days of index history' },
  { icon: 'eyeOff', label: 'No ads' },
];

export function BenefitList() {
  return (
    <Card accent="modelAccent" padding="rows">
      {BENEFITS.map(({ icon, label }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <View className="flex-row items-center gap-2.5 py-3">
            <Icon name={icon} size={21} color="modelAccent" />
            <Text variant="lead" weight="medium" color="textPrimary" className="flex-1">
              {label}
            </Text>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}
