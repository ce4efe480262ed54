import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './divider';

type CardRowProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One slice of a card, so that the rows of a virtualised list form a single card with dividers. */
export function CardRow({ isFirst, isLast, children }: CardRowProps) {
  const topClassName = isFirst ? 'rounded-t-card border-t' : '';
  const bottomClassName = isLast ? 'rounded-b-card border-b' : '';
  return (
    <View className={`border-x border-border bg-surface px-4 ${topClassName} ${bottomClassName}`}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}
