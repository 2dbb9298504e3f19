import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Logout03Icon from '@hugeicons/core-free-icons/Logout03Icon';
import UserCircleIcon from '@hugeicons/core-free-icons/UserCircleIcon';

import { formatCount } from '../../domain/text';
import { useStores } from '../../hooks/useStores';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useConfirm } from '../ui/ConfirmDialog';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function AccountSection() {
  const { syncStore, entitlementStore } = useStores();
  const confirmAction = useConfirm();
  const { account, operation, isDeletionPending, pendingCount, refusedRecords } = useSyncStatus();

  function getSignOutConsequence(): string {
    if (isDeletionPending) return 'Your account won’t be deleted.';
    const unsyncedCount = pendingCount + refusedRecords.length;
    if (unsyncedCount === 0) return 'It stops syncing until you sign in again.';
    return `${formatCount(unsyncedCount, 'change')} won’t reach your other devices until you sign in again.`;
  }

  function confirmSignOut() {
    confirmAction({
      icon: Logout03Icon,
      tone: 'accent',
      title: 'Sign out?',
      message: `Your journal stays on this phone. ${getSignOutConsequence()}`,
      confirmLabel: 'Sign out',
      onConfirm: syncStore.signOut,
    });
  }

  function confirmDeletion() {
    const subscriptionNotice = entitlementStore.isPro() ? 'This doesn’t cancel your Pro subscription. ' : '';
    confirmAction({
      title: 'Delete your account?',
      message: `Your account and everything synced to it will be erased for good. The journal on this phone stays. ${subscriptionNotice}You’ll sign in once more to confirm it’s you.`,
      confirmLabel: 'Delete',
      onConfirm: syncStore.deleteAccount,
    });
  }

  return (
    <Section title="Account">
      <ListGroup>
        <ListRow title="Signed in" subtitle={account?.email} leading={<IconTile icon={UserCircleIcon} />} />
        {operation === null && (
          <ListRow title="Sign out" leading={<IconTile icon={Logout03Icon} />} hasChevron onPress={confirmSignOut} />
        )}
        {operation === null && !isDeletionPending && (
          <ListRow
            title="Delete account"
            leading={<IconTile icon={Delete02Icon} tone="danger" />}
            hasChevron
            onPress={confirmDeletion}
          />
        )}
      </ListGroup>
    </Section>
  );
}
