import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** A card whose children are separated by dividers. Renders nothing without children. */
export function ListGroup({ children, ...props }: ViewProps & { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <View className="overflow-hidden rounded-card bg-card" {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View className="h-px bg-border" />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
