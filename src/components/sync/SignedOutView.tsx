import { Suspense } from 'react';
import { View } from 'react-native';

import { SyncScopeList } from './SyncScopeList';
import { useServices, useStores } from '../../hooks/useStores';
import type { IdentityProviderName } from '../../services/SyncServices';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Header } from '../ui/Header';
import { Screen, ScreenFooter } from '../ui/Screen';
import { ScreenScrollView } from '../ui/ScreenScrollView';

interface SignedOutViewProps {
  providerName: IdentityProviderName;
  isSigningIn: boolean;
}

export function SignedOutView({ providerName, isSigningIn }: SignedOutViewProps) {
  const { syncStore } = useStores();
  const SignInButton = useServices().signInButtons[providerName];
  return (
    <Screen
      header={<Header title="Sync" />}
      footer={
        <ScreenFooter>
          {isSigningIn ? (
            <Button label="Signing in…" variant="secondary" isBusy className="flex-1" />
          ) : (
            <View className="h-14 flex-1">
              <Suspense>
                <SignInButton onPress={syncStore.signIn} />
              </Suspense>
            </View>
          )}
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
