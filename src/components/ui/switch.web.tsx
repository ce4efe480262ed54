import { View } from 'react-native';

import { Pressable } from './pressable';
import type { SwitchProps } from './switch';

/** react-native-web's own switch is 20 points high and ignores `thumbColor` when on. */
export function Switch({ label, value, onValueChange, disabled }: SwitchProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      className="-my-2 h-11 justify-center"
    >
      <View
        className={`w-11 rounded-full p-0.5 ${value ? 'items-end bg-accent' : 'items-start bg-progressTrack'}`}
      >
        <View className="h-[22px] w-[22px] rounded-full bg-textPrimary" />
      </View>
    </Pressable>
  );
}
