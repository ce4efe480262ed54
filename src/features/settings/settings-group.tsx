import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { SectionLabel } from '@/components/ui/section-label';

/** A titled card that draws a divider between its rows. */
export function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2.5">
      <SectionLabel>{title}</SectionLabel>
      <Card padding="rows">
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}
