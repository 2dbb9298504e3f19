import { useState } from 'react';

import { SessionForm } from '../components/sessionEdit/SessionForm';
import { createSession } from '../domain/recordFactories';
import { getDeviceUtcOffsetMin } from '../domain/time';
import { useScreenProject } from '../hooks/useScreenRecord';
import { useServices } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';

export function PastSessionScreen({ route }: ScreenProps<'PastSession'>) {
  const { projectId } = route.params;
  const { createId, getCurrentTime } = useServices();
  const project = useScreenProject(projectId);
  const [session] = useState(() => {
    const startedAt = getCurrentTime();
    return createSession({
      id: createId(),
      projectId,
      startedAt,
      utcOffsetMin: getDeviceUtcOffsetMin(startedAt),
      state: 'saved',
    });
  });

  return project && <SessionForm project={project} session={session} />;
}
