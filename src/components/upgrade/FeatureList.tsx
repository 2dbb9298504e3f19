import FilterHorizontalIcon from '@hugeicons/core-free-icons/FilterHorizontalIcon';
import Infinity01Icon from '@hugeicons/core-free-icons/Infinity01Icon';
import Mic01Icon from '@hugeicons/core-free-icons/Mic01Icon';
import Pdf01Icon from '@hugeicons/core-free-icons/Pdf01Icon';
import { View } from 'react-native';

import { PRO_FEATURES, type ProFeature } from '../../domain/gates';
import type { IconData } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

const FEATURE_DESCRIPTIONS: Record<ProFeature, { icon: IconData; title: string; detail: string }> = {
  unlimitedProjects: {
    icon: Infinity01Icon,
    title: 'Unlimited active projects',
    detail: 'Log sessions in everything on your bench',
  },
  voiceCapture: {
    icon: Mic01Icon,
    title: 'Say it, and it sorts itself into a session',
    detail: 'Voice capture, entirely on this phone',
  },
  report: {
    icon: Pdf01Icon,
    title: 'Photo reports to print or share',
    detail: 'The whole build as a PDF, session by session',
  },
  advancedSearch: {
    icon: FilterHorizontalIcon,
    title: 'Search by date, project or material',
    detail: 'Combine filters and sort the results',
  },
};

function FeatureRow({ feature, isLeading }: { feature: ProFeature; isLeading?: boolean }) {
  const { icon, title, detail } = FEATURE_DESCRIPTIONS[feature];
  return (
    <View accessible role="listitem" className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={isLeading ? 'primary' : 'accent'} />
      <View className="flex-1">
        <Text variant={isLeading ? 'label' : 'body'}>{title}</Text>
        {isLeading && (
          <Text variant="meta" color="muted">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Lists the paid features, with `leadingFeature` first and emphasized. */
export function FeatureList({ leadingFeature }: { leadingFeature?: ProFeature }) {
  return (
    <View role="list" className="gap-2.5 pb-1">
      {leadingFeature && <FeatureRow feature={leadingFeature} isLeading />}
      {PRO_FEATURES.filter((feature) => feature !== leadingFeature).map((feature) => (
        <FeatureRow key={feature} feature={feature} />
      ))}
    </View>
  );
}
