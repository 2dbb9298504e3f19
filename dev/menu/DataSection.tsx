import { ListGroup } from '../../src/components/ui/ListGroup';
import { ListRow } from '../../src/components/ui/ListRow';
import { Section } from '../../src/components/ui/Section';
import { useCurrentOverlay } from '../../src/hooks/useOverlay';
import { useStores } from '../../src/hooks/useStores';
import { generateJournal, LARGE_SESSION_COUNTS } from '../demo/generateJournal';
import { loadDemoData } from '../demo/loadDemoData';

export function DataSection() {
  const stores = useStores();
  const { closeWithAction } = useCurrentOverlay();
  const addLargeJournal = () =>
    stores.journalStore.saveEdits(generateJournal({ seed: 1, sessionCounts: LARGE_SESSION_COUNTS }));

  return (
    <Section title="Data">
      <ListGroup>
        <ListRow
          title="Load demo data"
          subtitle="Five projects with pictures"
          onPress={() => closeWithAction(() => loadDemoData(stores))}
        />
        <ListRow
          title="Load a large journal"
          subtitle="5,000 sessions, without photo files"
          onPress={() => closeWithAction(addLargeJournal)}
        />
      </ListGroup>
    </Section>
  );
}
