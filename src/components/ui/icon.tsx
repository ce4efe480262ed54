import { SymbolView, type AndroidSymbol, type SFSymbol } from 'expo-symbols';
import { PixelRatio, Platform, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, getTint, type ColorName } from '@/theme/colors';

/** Each icon's SF Symbol (iOS) and Material Symbol (Android and the browser). */
const SYMBOLS = {
  arrowRight: ['arrow.right', 'arrow_forward'],
  back: ['chevron.left', 'chevron_left'],
  bell: ['bell', 'notifications'],
  bellOff: ['bell.slash', 'notifications_off'],
  chart: ['chart.xyaxis.line', 'show_chart'],
  checkCircle: ['checkmark.circle', 'check_circle'],
  chevronRight: ['chevron.right', 'chevron_right'],
  circle: ['circle', 'radio_button_unchecked'],
  clear: ['xmark.circle', 'cancel'],
  clock: ['clock', 'schedule'],
  close: ['xmark', 'close'],
  columns: ['rectangle.split.3x1', 'view_week'],
  document: ['doc.text', 'description'],
  dragHandle: ['line.3.horizontal', 'drag_indicator'],
  externalLink: ['arrow.up.right.square', 'open_in_new'],
  eyeOff: ['eye.slash', 'visibility_off'],
  gauge: ['speedometer', 'speed'],
  home: ['house', 'home'],
  info: ['info.circle', 'info'],
  lock: ['lock', 'lock'],
  minus: ['minus', 'remove'],
  offline: ['wifi.slash', 'wifi_off'],
  search: ['magnifyingglass', 'search'],
  settings: ['gearshape', 'settings'],
  shield: ['shield', 'shield'],
  signOut: ['rectangle.portrait.and.arrow.right', 'logout'],
  sparkles: ['sparkles', 'auto_awesome'],
  trash: ['trash', 'delete'],
  trendDown: ['chart.line.downtrend.xyaxis', 'trending_down'],
  trendUp: ['chart.line.uptrend.xyaxis', 'trending_up'],
  warning: ['exclamationmark.triangle', 'warning'],
} satisfies Record<string, [SFSymbol, AndroidSymbol]>;

// The bundled Material Symbols font has outlines only, so both states of the star are drawn.
const STAR_PATH = 'M12 2.8l2.9 6 6.5.9-4.7 4.6 1.1 6.5-5.8-3.1-5.8 3.1 1.1-6.5-4.7-4.6 6.5-.9z';

type SymbolName = keyof typeof SYMBOLS;
export type IconName = SymbolName | 'star' | 'starFilled';

// iOS stretches a symbol to fill its box, whereas a Material Symbol includes padding. These fractions add it.
const DEFAULT_IOS_SCALE = 0.9;
const IOS_SCALES: Partial<Record<SymbolName, number>> = {
  back: 0.75,
  chevronRight: 0.65,
  close: 0.7,
  minus: 0.7,
};

function getSymbolSize(name: SymbolName, iconSize: number): number {
  if (Platform.OS === 'ios') return iconSize * (IOS_SCALES[name] ?? DEFAULT_IOS_SCALE);
  // Android draws a symbol as text, which the system's font scale would enlarge beyond its box.
  return Platform.OS === 'android' ? iconSize / PixelRatio.getFontScale() : iconSize;
}

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 22, color = 'textMuted' }: IconProps) {
  const tintColor = colors[color];
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      {name === 'star' || name === 'starFilled' ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={STAR_PATH}
            fill={name === 'star' ? 'none' : tintColor}
            stroke={tintColor}
            strokeWidth={1.9}
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <SymbolView
          name={{ ios: SYMBOLS[name][0], android: SYMBOLS[name][1], web: SYMBOLS[name][1] }}
          size={getSymbolSize(name, size)}
          style={Platform.OS === 'android' && { width: size, height: size }}
          tintColor={tintColor}
        />
      )}
    </View>
  );
}

/** An icon on a rounded square of its own tint. */
export function IconTile({ name, color = 'accent' }: Omit<IconProps, 'size'>) {
  return (
    <View
      className="h-10 w-10 items-center justify-center rounded-xl"
      style={{ backgroundColor: getTint(color) }}
    >
      <Icon name={name} color={color} />
    </View>
  );
}
