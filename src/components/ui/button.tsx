import { ActivityIndicator } from 'react-native';

import { colors, type ColorName } from '@/theme/colors';

import { Pressable } from './pressable';
import { Text } from './text';

const VARIANTS = {
  primary: { className: 'bg-accent px-4', labelColor: 'textInverse' },
  secondary: { className: 'border border-border bg-surfaceElevated px-4', labelColor: 'textPrimary' },
  danger: { className: 'bg-danger px-4', labelColor: 'textPrimary' },
  link: { className: '', labelColor: 'accent' },
} satisfies Record<string, { className: string; labelColor: ColorName }>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** 44 points high instead of 52. A link is always compact. */
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  className?: string;
};

export function Button({ label, onPress, variant = 'primary', className = '', ...state }: ButtonProps) {
  const { className: variantClassName, labelColor } = VARIANTS[variant];
  const isCompact = state.isCompact || variant === 'link';
  const heightClassName = isCompact ? 'min-h-11' : 'min-h-[52px]';
  return (
    <Pressable
      aria-label={label}
      aria-busy={state.isLoading}
      disabled={state.disabled || state.isLoading}
      onPress={() => onPress()}
      className={`min-w-11 flex-row items-center justify-center gap-2 rounded-card py-2 ${heightClassName} ${variantClassName} ${className}`}
    >
      {state.isLoading && <ActivityIndicator color={colors[labelColor]} />}
      <Text
        variant={isCompact ? 'body' : 'cardTitle'}
        weight={variant === 'link' ? 'semibold' : 'bold'}
        color={labelColor}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
