import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';

// The card slides to the edge of the screen instead of being clipped at the list's margin.
const CONTAINER_STYLE = { overflow: 'visible' } as const;

type SwipeToRemoveProps = {
  assetTitle: string;
  onRemove: () => void;
  /** Lets the list close the row that was open before. */
  onSwipeStart: (row: SwipeableMethods | null) => void;
  /** `isSwiped` is true from the start of a swipe until the row has closed again. */
  children: (isSwiped: boolean) => ReactNode;
};

export function SwipeToRemove({ assetTitle, onRemove, onSwipeStart, children }: SwipeToRemoveProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function renderRemoveButton(): ReactNode {
    return (
      <View aria-hidden={!isSwiped} className="pl-2">
        <Pressable
          aria-label={`Remove ${assetTitle}`}
          className="min-w-20 flex-1 items-center justify-center gap-1 rounded-card bg-danger px-3"
          onPress={() => {
            swipeableRef.current?.close();
            onRemove();
          }}
        >
          <Icon name="trash" color="textPrimary" />
          <Text variant="caption" weight="semibold" color="textPrimary">
            Remove
          </Text>
        </Pressable>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={CONTAINER_STYLE}
      overshootFriction={8}
      renderRightActions={renderRemoveButton}
      onSwipeableOpenStartDrag={() => {
        setIsSwiped(true);
        onSwipeStart(swipeableRef.current);
      }}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}
