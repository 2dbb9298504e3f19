// Approximations of the native buttons in src/platform/sync, which neither a browser nor Jest can draw.
import AppleIcon from '@hugeicons/core-free-icons/AppleIcon';
import { StyleSheet, Text } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, type IconData } from '../../src/components/ui/Icon';
import { Touchable } from '../../src/components/ui/Touchable';
import type { SignInButtonProps } from '../../src/services/SyncServices';

const APPLE_LOGO: IconData = AppleIcon.map(([tag, attributes]) => [tag, { ...attributes, fill: 'currentColor' }]);

export function FakeAppleButton({ onPress }: SignInButtonProps) {
  return (
    <Touchable
      className="flex-1 flex-row items-center justify-center gap-1 rounded-card bg-foreground"
      onPress={onPress}
    >
      <Icon icon={APPLE_LOGO} size={19} color="background" />
      <Text allowFontScaling={false} className="text-background" style={styles.appleLabel}>
        Sign in with Apple
      </Text>
    </Touchable>
  );
}

export function FakeGoogleButton({ onPress }: SignInButtonProps) {
  return (
    <Touchable className="m-1 flex-1 flex-row items-center px-3" style={styles.googleButton} onPress={onPress}>
      <Svg width={18} height={18} viewBox="0 0 20 20" fill="none" strokeWidth={4}>
        <Path stroke="#EA4335" d="M15.4 4.1A8 8 0 0 0 2.9 6.4" />
        <Path stroke="#FBBC05" d="M2.9 6.4A8 8 0 0 0 2.9 13.6" />
        <Path stroke="#34A853" d="M2.9 13.6A8 8 0 0 0 15 16.2" />
        <Path stroke="#4285F4" d="M15 16.2A8 8 0 0 0 18 10H10" />
      </Svg>
      <Text style={styles.googleLabel}>Sign in with Google</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  appleLabel: { fontSize: 21, fontWeight: '500' },
  googleButton: { borderRadius: 2, backgroundColor: '#FFFFFF', boxShadow: '0 1px 3px rgba(0, 0, 0, 0.35)' },
  googleLabel: { flex: 1, color: '#757575', fontSize: 14, fontWeight: '700', textAlign: 'center' },
});
