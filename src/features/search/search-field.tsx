import { useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { colors } from '@/theme/colors';

const MAX_QUERY_LENGTH = 100;

/** The input is uncontrolled, because writing its value back would interrupt Hangul composition. */
export function SearchField({ onChangeText }: { onChangeText: (text: string) => void }) {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [hasText, setHasText] = useState(false);

  function handleChangeText(text: string): void {
    setHasText(text.length > 0);
    onChangeText(text);
  }

  function clearText(): void {
    inputRef.current?.clear();
    inputRef.current?.focus();
    handleChangeText('');
  }

  return (
    <View
      className={`mx-4 flex-row items-center gap-2 rounded-xl border bg-surface pl-3.5 ${isFocused ? 'border-accent' : 'border-border'}`}
    >
      <Icon name="search" size={20} color={isFocused ? 'accent' : 'textMuted'} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label="Search by ticker or name"
        placeholder="Ticker or name"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.6}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="min-h-[46px] min-w-0 flex-1 font-inter-regular text-[16px] text-textPrimary web:outline-none"
      />
      {hasText && (
        <Pressable
          aria-label="Clear search"
          onPress={clearText}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon name="clear" size={20} />
        </Pressable>
      )}
    </View>
  );
}
