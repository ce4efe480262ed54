import type { PressableProps } from 'react-native';

import type { ColorName } from '@/theme/colors';

import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';

type IconButtonProps = Omit<PressableProps, 'children' | 'className'> & {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
};

export function IconButton({ icon, label, color = 'textPrimary', ...props }: IconButtonProps) {
  return (
    <Pressable
      aria-label={label}
      className="h-11 w-11 items-center justify-center rounded-card border border-border bg-surface"
      {...props}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
