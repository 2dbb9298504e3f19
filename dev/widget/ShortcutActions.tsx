import { useState } from 'react';
import { View } from 'react-native';

import { useOpenLink } from './useOpenLink';
import { ChipButton } from '../../src/components/ui/Chip';
import { Text } from '../../src/components/ui/Text';
import type { ProjectSnapshot } from '../../src/domain/widgetSnapshot';

/** Does with `project` what the App Intents in `targets/shortcuts` do. */
export function ShortcutActions({ project }: { project: ProjectSnapshot }) {
  const openLink = useOpenLink();
  const [isDialogShown, setIsDialogShown] = useState(false);

  return (
    <View className="gap-1 rounded-card bg-card p-3.5">
      <Text variant="label">{project.title}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        <ChipButton label="Open project" tone="accent" onPress={() => openLink(project.openUrl)} />
        <ChipButton label="Next action" tone="accent" onPress={() => setIsDialogShown(true)} />
        <ChipButton label="Start work" tone="accent" onPress={() => openLink(project.startUrl)} />
      </View>
      {isDialogShown && (
        <Text role="status" color="secondary">
          {project.nextActionDialog}
        </Text>
      )}
    </View>
  );
}
