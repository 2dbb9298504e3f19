import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { UnsupportedFormatError } from '../lib/storage/loadStoredData';

export function LaunchErrorScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      className="bg-background"
      contentContainerStyle={{ flexGrow: 1, paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      {error instanceof UnsupportedFormatError ? (
        <EmptyState
          illustration="error"
          title="Benchnote needs an update"
          message="Your journal was saved by a newer version. Update the app to open it. Nothing has been changed."
        />
      ) : (
        <EmptyState
          illustration="error"
          title="Your journal didn’t open"
          message="Benchnote couldn’t read this phone’s storage. Nothing has been changed or lost."
        >
          <Button label="Retry" onPress={onRetry} />
        </EmptyState>
      )}
    </ScrollView>
  );
}
