import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppleAuthenticationButtonStyle } from 'expo-apple-authentication';
import { Platform, TurboModuleRegistry, useColorScheme } from 'react-native';

// Google's native module is absent here, as on iOS, so this import fails if it loads Google's library.
import { signInButtons } from './signInButtons';

const GOOGLE_BUTTON_SIZES = { BUTTON_SIZE_STANDARD: 0, BUTTON_SIZE_WIDE: 1, BUTTON_SIZE_ICON: 2 };

// Apple's library renders nothing on Android.
if (Platform.OS === 'ios') {
  describe('the Apple button', () => {
    it.each([
      ['BLACK', 'light'],
      ['WHITE', 'dark'],
    ])('has the style %s in the %s color scheme', async (expectedStyle, colorScheme) => {
      useColorScheme.mockReturnValue(colorScheme);

      await render(<signInButtons.Apple onPress={jest.fn()} />);

      expect(screen.root).toHaveProp('buttonStyle', AppleAuthenticationButtonStyle[expectedStyle]);
    });

    it('calls onPress on the native press event', async () => {
      const onPress = jest.fn();
      await render(<signInButtons.Apple onPress={onPress} />);

      await fireEvent(screen.root, 'buttonPress');

      expect(onPress).toHaveBeenCalledTimes(1);
    });
  });
}

describe('the Google button', () => {
  beforeAll(() => {
    const { getEnforcing } = TurboModuleRegistry;
    const googleModule = { getConstants: () => GOOGLE_BUTTON_SIZES };
    jest
      .spyOn(TurboModuleRegistry, 'getEnforcing')
      .mockImplementation((name) => (name === 'RNGoogleSignin' ? googleModule : getEnforcing(name)));
  });

  it('has the wide size, whose label names Google', async () => {
    await render(<signInButtons.Google onPress={jest.fn()} />);

    expect(screen.root).toHaveProp('size', GOOGLE_BUTTON_SIZES.BUTTON_SIZE_WIDE);
  });

  it('calls onPress on the native press event', async () => {
    const onPress = jest.fn();
    await render(<signInButtons.Google onPress={onPress} />);

    await fireEvent.press(screen.root);

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});
