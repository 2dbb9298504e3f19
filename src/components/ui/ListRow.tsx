import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string | null;
  /** Short text at the end of the row. */
  value?: string | null;
  leading?: ReactNode;
  /** Content inside the pressable area. It must not be a control. */
  trailing?: ReactNode;
  /** A separate control beside the pressable area. */
  action?: ReactNode;
  hasChevron?: boolean;
}

export function ListRow({ title, subtitle, value, leading, trailing, action, hasChevron, ...props }: ListRowProps) {
  const contentClass = `min-h-[60px] flex-1 flex-row items-center gap-3 py-3 pl-3.5 ${action ? 'pr-1' : 'pr-3.5'}`;
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant={subtitle ? 'label' : 'body'} className="max-w-full">
            {title}
          </Text>
          {value ? (
            <Text variant="label" className="max-w-full">
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="meta" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ArrowRight01Icon} size={20} color="muted" />}
    </>
  );

  return (
    <View className="flex-row items-center">
      {props.onPress ? (
        <Touchable className={contentClass} {...props}>
          {content}
        </Touchable>
      ) : (
        <View className={contentClass}>{content}</View>
      )}
      {action ? <View className="pr-1.5">{action}</View> : null}
    </View>
  );
}
