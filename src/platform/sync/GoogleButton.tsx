import { GoogleSigninButton } from '@react-native-google-signin/google-signin';

import type { SignInButtonProps } from '../../services/SyncServices';

/** White in both color schemes: the library's dark button is blue. */
export function GoogleButton({ onPress }: SignInButtonProps) {
  return (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      color="light"
      style={{ width: '100%', height: '100%' }}
      onPress={onPress}
    />
  );
}
