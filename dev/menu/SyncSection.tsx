import { useStore } from 'zustand';

import { OptionChips } from './OptionChips';
import { ChoiceRow } from '../../src/components/ui/ChoiceRow';
import { ListGroup } from '../../src/components/ui/ListGroup';
import { Section } from '../../src/components/ui/Section';
import { useStores } from '../../src/hooks/useStores';
import type { DevFakes } from '../devServices';
import { BACKEND_NAMES } from '../sync/devSync';
import { FAULT_MODES } from '../sync/syncControls';

const CONTROL_ROWS = [
  { label: 'Test login', field: 'loginName', options: ['alex', 'sam', 'cancel'] },
  { label: 'Sign-in', field: 'authMode', options: FAULT_MODES },
  { label: 'Reads', field: 'readMode', options: FAULT_MODES },
  { label: 'Writes', field: 'writeMode', options: [...FAULT_MODES, 'stall'] },
  { label: 'Media store', field: 'mediaMode', options: ['device', ...FAULT_MODES] },
] as const;

export function SyncSection({ fakes }: { fakes: DevFakes }) {
  const { syncStore } = useStores();
  const { controls, selection } = fakes.sync;
  const controlState = useStore(controls);
  const selectedName = useStore(selection, ({ backendName }) => backendName);

  async function selectBackend(backendName: typeof selectedName) {
    await syncStore.signOut();
    selection.setState({ backendName });
  }

  return (
    <Section title="Sync">
      <OptionChips label="Server (signs out)" options={BACKEND_NAMES} value={selectedName} onChange={selectBackend} />
      {CONTROL_ROWS.map(({ label, field, options }) => (
        <OptionChips
          key={field}
          label={label}
          options={options}
          value={controlState[field]}
          onChange={(value) => {
            controls.setState({ [field]: value });
            syncStore.retrySync();
          }}
        />
      ))}
      <ListGroup>
        <ChoiceRow
          role="checkbox"
          title="Offline"
          isChecked={controlState.isOffline}
          onPress={() => controls.setState({ isOffline: !controlState.isOffline })}
        />
      </ListGroup>
    </Section>
  );
}
