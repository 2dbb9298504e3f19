import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import Flag02Icon from '@hugeicons/core-free-icons/Flag02Icon';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { ProjectCover } from './ProjectCover';
import { StartWorkButton } from './StartWorkButton';
import type { Project } from '../../domain/records';
import { useProjectSummary } from '../../hooks/useProjectSummary';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function FeaturedProjectCard({ project }: { project: Project }) {
  const navigation = useNavigation();
  const { lastSessionText, nextStepText } = useProjectSummary(project);

  return (
    <View className="overflow-hidden rounded-feature bg-card">
      <Touchable onPress={() => navigation.navigate('Resume', { projectId: project.id })}>
        <ProjectCover project={project} className="aspect-[2/1] w-full" frameAspectRatio={2} />
        <View className="min-h-20 justify-center gap-1 py-3 pl-3.5 pr-20">
          <Text variant="title" numberOfLines={2}>
            {project.title}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <Icon icon={Flag02Icon} size={16} color={nextStepText === null ? 'muted' : 'accent'} />
            <Text color={nextStepText === null ? 'muted' : 'secondary'} numberOfLines={2} className="flex-1">
              {nextStepText ?? 'No next step yet'}
            </Text>
          </View>
        </View>
        <View className="absolute left-3 top-3">
          <Chip icon={Clock01Icon} label={lastSessionText} tone="overlay" />
        </View>
      </Touchable>
      <View className="absolute bottom-3 right-3">
        <StartWorkButton project={project} variant="primary" size="large" />
      </View>
    </View>
  );
}
