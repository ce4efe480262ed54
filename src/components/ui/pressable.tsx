import { Pressable as NativePressable, type PressableProps } from 'react-native';

/** A button that dims while it is pressed or disabled. */
export function Pressable({ className = '', ...props }: PressableProps) {
  return (
    <NativePressable
      role="button"
      className={`active:opacity-60 ${props.disabled ? 'opacity-50' : ''} ${className}`}
      {...props}
    />
  );
}
