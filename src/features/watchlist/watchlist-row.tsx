import { memo } from 'react';
import { AccessibilityInfo, type AccessibilityActionEvent } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { WatchlistItem } from '@/api/types';
import { useOpenAsset } from '@/features/assets/use-open-asset';

import { SwipeToRemove } from './swipe-to-remove';
import { useWatchlistActions } from './watchlist-actions';
import { WatchlistCard } from './watchlist-card';

// The item's fields are separate props, so that `memo` skips a row whose item was copied but not changed.
type WatchlistRowProps = WatchlistItem & {
  isFirst: boolean;
  isLast: boolean;
  onSwipeStart: (row: SwipeableMethods | null) => void;
};

export const WatchlistRow = memo(function WatchlistRow(props: WatchlistRowProps) {
  const { isFirst, isLast, onSwipeStart, ...item } = props;
  const { assetId, asset } = item;
  const { moveAsset, removeAsset, setAlert } = useWatchlistActions();
  const openAsset = useOpenAsset();

  const accessibilityActions = [
    ...(isFirst ? [] : [{ name: 'moveUp', label: 'Move up' }]),
    ...(isLast ? [] : [{ name: 'moveDown', label: 'Move down' }]),
    { name: 'remove', label: 'Remove' },
  ];

  function runAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'remove') return removeAsset(assetId);
    const isUp = actionName === 'moveUp';
    moveAsset(assetId, isUp ? -1 : 1);
    AccessibilityInfo.announceForAccessibility(`${asset.title} moved ${isUp ? 'up' : 'down'}`);
  }

  return (
    <SwipeToRemove assetTitle={asset.title} onRemove={() => removeAsset(assetId)} onSwipeStart={onSwipeStart}>
      {(isSwiped) => (
        <WatchlistCard
          item={item}
          accessibilityActions={accessibilityActions}
          onAccessibilityAction={runAccessibilityAction}
          // A swipe with a mouse also ends in a press.
          onPress={isSwiped ? undefined : () => openAsset(asset)}
          onAlertChange={(alertOn) => setAlert(assetId, alertOn)}
        />
      )}
    </SwipeToRemove>
  );
});
