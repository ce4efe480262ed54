import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from './offline-banner';
import { Text } from './text';

type ScreenHeaderProps = {
  title: string;
  /** A string, or a skeleton while the string loads. */
  subtitle?: ReactNode;
  action?: ReactNode;
  offlineSince?: number | null;
};

function ScreenHeader({ title, subtitle, action, offlineSince }: ScreenHeaderProps) {
  return (
    <View className="gap-3 px-4 pb-3 pt-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text role="heading" variant="screenTitle">
            {title}
          </Text>
          {typeof subtitle === 'string' ? <Text color="textMuted">{subtitle}</Text> : subtitle}
        </View>
        {action}
      </View>
      <OfflineBanner offlineSince={offlineSince} />
    </View>
  );
}

type ScreenProps = Partial<ScreenHeaderProps> & {
  /** Keeps content above the home indicator. Tab screens omit it, because the tab bar covers that inset. */
  hasBottomInset?: boolean;
  children: ReactNode;
};

/** The background, safe area and optional header. `children` bring their own margins and scrolling. */
export function Screen({ title, hasBottomInset, children, ...headerProps }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: hasBottomInset ? insets.bottom : 0,
      }}
    >
      {title && <ScreenHeader title={title} {...headerProps} />}
      {children}
    </View>
  );
}
