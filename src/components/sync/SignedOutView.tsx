import AppleIcon from '@hugeicons/core-free-icons/AppleIcon';
import GoogleIcon from '@hugeicons/core-free-icons/GoogleIcon';

import { SyncScopeList } from './SyncScopeList';
import { useStores } from '../../hooks/useStores';
import type { IdentityProviderName } from '../../services/SyncServices';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import type { IconData } from '../ui/Icon';
import { Screen, ScreenFooter } from '../ui/Screen';
import { ScreenScrollView } from '../ui/ScreenScrollView';

const PROVIDER_ICONS: Record<IdentityProviderName, IconData> = {
  Apple: AppleIcon.map(([tag, attributes]) => [tag, { ...attributes, fill: 'currentColor' }]),
  Google: GoogleIcon,
};

interface SignedOutViewProps {
  providerName: IdentityProviderName;
  isSigningIn: boolean;
}

export function SignedOutView({ providerName, isSigningIn }: SignedOutViewProps) {
  const { syncStore } = useStores();
  return (
    <Screen
      header={<Header title="Sync" />}
      footer={
        <ScreenFooter>
          <Button
            label={isSigningIn ? 'Signing in…' : `Sign in with ${providerName}`}
            variant="inverse"
            icon={PROVIDER_ICONS[providerName]}
            isBusy={isSigningIn}
            className="flex-1"
            onPress={syncStore.signIn}
          />
        </ScreenFooter>
      }
    >
      <ScreenScrollView>
        <EmptyState
          illustration="sync"
          title="Sync off"
          message="Sign in to pick up your projects on your other devices. It’s free."
        />
        <SyncScopeList />
      </ScreenScrollView>
    </Screen>
  );
}
