import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that leaves the current screen. A repeated call does not also leave the screen beneath. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
