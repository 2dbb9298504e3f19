import SmartPhone01Icon from '@hugeicons/core-free-icons/SmartPhone01Icon';
import { View } from 'react-native';

import { joinNotes } from '../../domain/notes';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface ReplacedNotesBannerProps {
  lines: readonly string[];
  onAddBack: () => void;
  onDismiss: () => void;
}

export function ReplacedNotesBanner({ lines, onAddBack, onDismiss }: ReplacedNotesBannerProps) {
  return (
    <Banner icon={SmartPhone01Icon} tone="issue" title="Edited on two devices" message="The newer edit replaced this:">
      <Text selectable className="pt-1">
        {joinNotes(lines)}
      </Text>
      <View className="flex-row flex-wrap gap-2 pt-2">
        <Button label="Add back" variant="inverse" isCompact onPress={onAddBack} />
        <Button label="Dismiss" variant="raised" isCompact onPress={onDismiss} />
      </View>
    </Banner>
  );
}
