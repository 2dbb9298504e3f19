import { useNavigation } from '@react-navigation/native';

import { useStartWork } from '../../hooks/useStartWork';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { PlayFilledIcon } from '../ui/filledIcons';
import { ScreenScrollView } from '../ui/ScreenScrollView';

export function EmptyTimeline({ projectId, isWritable }: { projectId: string; isWritable: boolean }) {
  const navigation = useNavigation();
  const startWork = useStartWork();

  return (
    <ScreenScrollView>
      <EmptyState
        illustration="timeline"
        title="The story starts here"
        message="Each session lands on this timeline, with its photos, notes and time."
      >
        {isWritable && (
          <>
            <Button label="Start the first session" icon={PlayFilledIcon} onPress={() => startWork(projectId)} />
            <Button
              label="Add a past session"
              variant="text"
              isCompact
              onPress={() => navigation.navigate('PastSession', { projectId })}
            />
          </>
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}
