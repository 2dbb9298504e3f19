import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirmDiscard } from './ConfirmDialog';

/** Asks before the screen is left by any route: its back button, the back gesture, Android's back button or a link. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(hasUnsavedChanges, ({ data }) => confirmDiscard(() => navigation.dispatch(data.action)));
}
