import { useNavigation } from '@react-navigation/native';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NoSessionsPrompt({ projectId, isWritable }: { projectId: string; isWritable: boolean }) {
  const navigation = useNavigation();
  if (!isWritable) return <EmptyState title="No sessions yet" message="Nothing has been logged in this project." />;

  return (
    <EmptyState
      title="No sessions yet"
      message="Start the timer when you sit down. Photos, notes and materials will be waiting here next time."
    >
      <Button
        label="Add a past session"
        variant="text"
        isCompact
        onPress={() => navigation.navigate('PastSession', { projectId })}
      />
    </EmptyState>
  );
}
