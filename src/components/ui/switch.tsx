import { Switch as NativeSwitch } from 'react-native';

import { colors } from '@/theme/colors';

export type SwitchProps = {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
};

export function Switch({ label, ...props }: SwitchProps) {
  return (
    <NativeSwitch
      // Unlike View, Switch does not translate aria-* props for the native side.
      accessible
      accessibilityLabel={label}
      accessibilityState={{ checked: props.value, disabled: props.disabled }}
      hitSlop={8}
      // On iOS the default is 'flex-start', which moves the switch to the top of its row.
      style={{ alignSelf: 'center' }}
      trackColor={{ false: colors.progressTrack, true: colors.accent }}
      thumbColor={colors.textPrimary}
      ios_backgroundColor={colors.progressTrack}
      {...props}
    />
  );
}
