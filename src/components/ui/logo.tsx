import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { colors } from '@/theme/colors';

export function Logo({ size = 72 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={colors.surfaceElevated} />
        <G fill="none" strokeWidth={8} strokeLinecap="round">
          <Path d="M20.42 63.96A29 29 0 0 1 25.78 36.36" stroke={colors.modelAccent} />
          <Path d="M33.94 29.64A29 29 0 0 1 62.06 29.64" stroke={colors.accent} />
          <Path d="M70.22 36.36A29 29 0 0 1 75.58 63.96" stroke={colors.pricePositive} />
        </G>
        <Path
          d="M48 37L57 65L48 60L39 65Z"
          transform="rotate(40 48 55)"
          fill={colors.textPrimary}
          stroke={colors.textPrimary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
