import Clock04Icon from '@hugeicons/core-free-icons/Clock04Icon';
import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';

import { formatDuration } from '../../domain/duration';
import type { Project } from '../../domain/records';
import type { Resume } from '../../domain/resume';
import { formatCount, preventLineBreaks } from '../../domain/text';
import { getDayNumber, getDeviceLocalTime } from '../../domain/time';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

/** Average width of a character in the large title. */
const TITLE_CHARACTER_WIDTH = 14.5;
/** The gutters and the Timeline button. */
const RESERVED_WIDTH = 156;
/** Longer titles use a smaller size, to keep the next step and last session in view. */
const MAX_LARGE_TITLE_LENGTH = 24;

export function ProjectHeading({ project, resume }: { project: Project; resume: Resume }) {
  const navigation = useNavigation();
  const { formatDate, getToday } = useDateFormatter();
  const { width, fontScale } = useWindowDimensions();
  const createdTime = getDeviceLocalTime(project.createdAt);
  const startedText = `Started ${getDayNumber(createdTime) === getDayNumber(getToday()) ? 'today' : formatDate(createdTime)}`;
  const totals =
    resume.sessionCount === 0
      ? [startedText]
      : [formatCount(resume.sessionCount, 'session'), formatDuration(resume.totalDurationSec)];

  const isTitleInline = (project.title.length * TITLE_CHARACTER_WIDTH + RESERVED_WIDTH) * fontScale <= width;
  const title = (
    <Text role="heading" variant={project.title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle'}>
      {project.title}
    </Text>
  );

  return (
    <View>
      {!isTitleInline && title}
      <View className={`flex-row gap-2 ${isTitleInline ? 'items-center' : 'items-start pt-1'}`}>
        <View className="flex-1">
          {isTitleInline && title}
          <Text variant="meta" color="muted" maxFontSizeMultiplier={1.5}>
            {[project.category, ...totals.map(preventLineBreaks)].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Button
          label="Timeline"
          icon={Clock04Icon}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('Timeline', { projectId: project.id })}
        />
      </View>
    </View>
  );
}
