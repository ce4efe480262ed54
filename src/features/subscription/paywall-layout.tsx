import type { ReactNode } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';

import { goBack } from '@/components/ui/detail-header';
import { IconButton } from '@/components/ui/icon-button';
import { Logo } from '@/components/ui/logo';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

import { BenefitList } from './benefit-list';

// Below this height the logo and the benefits would push the plans out of view.
const MIN_FULL_LAYOUT_HEIGHT = 760;

interface PaywallLayoutProps {
  title: string;
  subtitle: string;
  headerAction?: ReactNode;
  /** Stays in view while the rest scrolls. */
  footer: ReactNode;
  children?: ReactNode;
}

export function PaywallLayout({ title, subtitle, headerAction, footer, children }: PaywallLayoutProps) {
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_LAYOUT_HEIGHT;

  return (
    <Screen hasBottomInset>
      <View className="flex-row items-center justify-between gap-3 px-4 pt-3">
        <IconButton icon="close" label="Close" onPress={goBack} />
        {headerAction}
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3 px-4 pb-3">
        <View className="items-center gap-1 pb-1 pt-1">
          {!isCompact && <Logo size={64} />}
          <Text role="heading" variant="screenTitle" className={`text-center ${isCompact ? '' : 'mt-2'}`}>
            {title}
          </Text>
          <Text variant={isCompact ? 'body' : 'lead'} color="textMuted" className="text-center">
            {subtitle}
          </Text>
        </View>
        {isCompact && children}
        <BenefitList />
        {!isCompact && children}
      </ScrollView>
      <View className={`gap-2.5 px-4 pt-3 ${isCompact ? 'border-t border-border' : ''}`}>{footer}</View>
    </Screen>
  );
}
