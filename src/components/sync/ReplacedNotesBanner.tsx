import SmartPhone01Icon from '@hugeicons/core-free-icons/SmartPhone01Icon';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { joinNotes } from '../../domain/notes';
import type { SessionFormStore } from '../../store/sessionFormStore';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function ReplacedNotesBanner({ form }: { form: SessionFormStore }) {
  const { state, acceptOffer, dismissOffer } = form.replacedNotesOffer;
  const { lines } = useStore(state);
  if (lines.length === 0) return null;

  const restoreLines = () => form.updateSession({ notes: acceptOffer(form.state.getState().values.session.notes) });

  return (
    <Banner icon={SmartPhone01Icon} tone="issue" title="Edited on two devices" message="The newer edit replaced this:">
      <Text selectable className="pt-1">
        {joinNotes(lines)}
      </Text>
      <View className="flex-row flex-wrap gap-2 pt-2">
        <Button label="Add back" variant="inverse" isCompact onPress={restoreLines} />
        <Button label="Dismiss" variant="onTint" isCompact onPress={dismissOffer} />
      </View>
    </Banner>
  );
}
