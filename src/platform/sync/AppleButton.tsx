import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { useColorScheme } from 'react-native';

import type { SignInButtonProps } from '../../services/SyncServices';

/** The radius of `rounded-card`, which the app's own buttons have. */
const CORNER_RADIUS = 16;

export function AppleButton({ onPress }: SignInButtonProps) {
  const isDark = useColorScheme() === 'dark';
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={CORNER_RADIUS}
      style={{ width: '100%', height: '100%' }}
      onPress={onPress}
    />
  );
}
