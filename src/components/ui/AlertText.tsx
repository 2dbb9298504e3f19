import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text, type TextProps } from './Text';

/** Text that a screen reader speaks when it appears or changes. On a phone, `role="alert"` alone does not do that. */
export function AlertText({ children: message, ...props }: TextProps & { children: string }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Text role="alert" {...props}>
      {message}
    </Text>
  );
}
