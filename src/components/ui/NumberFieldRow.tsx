import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconData } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { FieldError, TextField, type TextFieldProps } from './TextField';

interface NumberFieldRowProps {
  icon: IconData;
  title: string;
  error?: string;
  children: ReactNode;
}

/** A row of a `ListGroup` that holds `NumberField`s. */
export function NumberFieldRow({ icon, title, error, children }: NumberFieldRowProps) {
  return (
    <View className="gap-1 px-3.5 py-2">
      <View className="flex-row flex-wrap items-center justify-end gap-1">
        <View className="grow flex-row items-center gap-3">
          <IconTile icon={icon} />
          <Text>{title}</Text>
        </View>
        <View className="flex-row items-center gap-1.5">{children}</View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

export function NumberField(props: TextFieldProps) {
  return (
    <TextField
      isCompact
      isLabelHidden
      selectTextOnFocus
      hitSlop={2}
      keyboardType="number-pad"
      placeholder="0"
      className="w-11"
      {...props}
    />
  );
}
