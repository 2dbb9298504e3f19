import { useStore } from 'zustand';

import { ChoiceRow } from '../../src/components/ui/ChoiceRow';
import { ListGroup } from '../../src/components/ui/ListGroup';
import { Section } from '../../src/components/ui/Section';
import type { DevFakes } from '../devServices';

export function DeviceSection({ fakes }: { fakes: DevFakes }) {
  const { state } = fakes.deviceFaults;
  const { isDiskFull, isCameraDenied } = useStore(state);

  return (
    <Section title="Device">
      <ListGroup>
        <ChoiceRow
          role="checkbox"
          title="Disk is full"
          isChecked={isDiskFull}
          onPress={() => state.setState({ isDiskFull: !isDiskFull })}
        />
        <ChoiceRow
          role="checkbox"
          title="Camera is denied"
          isChecked={isCameraDenied}
          onPress={() => state.setState({ isCameraDenied: !isCameraDenied })}
        />
      </ListGroup>
    </Section>
  );
}
