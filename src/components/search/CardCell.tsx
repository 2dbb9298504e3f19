import type { ReactNode } from 'react';
import { View } from 'react-native';

interface CardCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive cells look like a `ListGroup`. */
export function CardCell({ isFirst, isLast, children }: CardCellProps) {
  return (
    <View className={`mx-4 bg-card ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}>
      {!isFirst && <View className="h-px bg-border" />}
      {children}
    </View>
  );
}
