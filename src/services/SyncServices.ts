import type { MediaStore } from './MediaStore';
import type { SyncBackend } from './SyncBackend';
import type { Unsubscribe } from './System';

export type IdentityProviderName = 'Apple' | 'Google';

export interface SyncProvider {
  identityProviderName: IdentityProviderName;
  /** Evaluates the backend's SDK on the first call. */
  loadBackend(): Promise<SyncBackend>;
}

export interface SignInButtonProps {
  onPress(): void;
}

export interface SyncServices {
  /** `null` in a build without Firebase settings. */
  syncProvider: SyncProvider | null;
  /** The buttons that each provider's branding rules prescribe. They fill their parent, and can suspend. */
  signInButtons: Record<IdentityProviderName, React.ComponentType<SignInButtonProps>>;
  mediaStore: MediaStore;
  /** Calls `listener` when the device gains, loses or changes its network connection. */
  onNetworkChange(listener: () => void): Unsubscribe;
}
