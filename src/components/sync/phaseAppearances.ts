import CloudAlertIcon from '@hugeicons/core-free-icons/CloudAlertIcon';
import CloudOffIcon from '@hugeicons/core-free-icons/CloudOffIcon';
import CloudSavingDone01Icon from '@hugeicons/core-free-icons/CloudSavingDone01Icon';
import CloudSyncIcon from '@hugeicons/core-free-icons/CloudSyncIcon';
import UserCircleIcon from '@hugeicons/core-free-icons/UserCircleIcon';
import UserRemove01Icon from '@hugeicons/core-free-icons/UserRemove01Icon';
import UserSwitchIcon from '@hugeicons/core-free-icons/UserSwitchIcon';
import WifiOff01Icon from '@hugeicons/core-free-icons/WifiOff01Icon';

import type { SyncPhase } from '../../lib/sync/syncStatus';
import type { IconData } from '../ui/Icon';
import type { Tone } from '../ui/tones';

export const PHASE_APPEARANCES: Record<SyncPhase, { title: string; icon: IconData; tone: Tone }> = {
  off: { title: 'Sync off', icon: CloudOffIcon, tone: 'neutral' },
  signingIn: { title: 'Signing in…', icon: UserCircleIcon, tone: 'accent' },
  confirmingAccount: { title: 'A different account', icon: UserSwitchIcon, tone: 'issue' },
  syncing: { title: 'Syncing…', icon: CloudSyncIcon, tone: 'accent' },
  upToDate: { title: 'Up to date', icon: CloudSavingDone01Icon, tone: 'success' },
  offline: { title: 'Offline', icon: WifiOff01Icon, tone: 'issue' },
  failed: { title: 'Sync failed', icon: CloudAlertIcon, tone: 'danger' },
  deletingAccount: { title: 'Deleting your account…', icon: UserRemove01Icon, tone: 'danger' },
  deletionInterrupted: { title: 'Account not deleted yet', icon: UserRemove01Icon, tone: 'danger' },
};
