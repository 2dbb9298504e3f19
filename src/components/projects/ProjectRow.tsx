import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { ProjectCover } from './ProjectCover';
import { StartWorkButton } from './StartWorkButton';
import type { Project } from '../../domain/records';
import { useProjectSummary } from '../../hooks/useProjectSummary';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function ProjectRow({ project }: { project: Project }) {
  const navigation = useNavigation();
  const { lastSessionText, nextStepText } = useProjectSummary(project);
  const description = nextStepText ?? project.category;

  return (
    <View className="flex-row items-center rounded-card bg-card pr-3">
      <Touchable
        className="flex-1 flex-row items-center gap-3 p-2.5"
        onPress={() => navigation.navigate('Resume', { projectId: project.id })}
      >
        <ProjectCover project={project} className="h-[72px] w-[72px] rounded-photo" />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {project.title}
          </Text>
          {description !== null && (
            <Text color="secondary" numberOfLines={2}>
              {description}
            </Text>
          )}
          <Text variant="meta" color="muted">
            {lastSessionText}
          </Text>
        </View>
      </Touchable>
      <StartWorkButton project={project} variant="raised" />
    </View>
  );
}
