import { ListGroup } from '../../src/components/ui/ListGroup';
import { ListRow } from '../../src/components/ui/ListRow';
import { Section } from '../../src/components/ui/Section';
import { Sheet } from '../../src/components/ui/Sheet';
import { buildWidgetSnapshot } from '../../src/domain/widgetSnapshot';
import { useJournal } from '../../src/hooks/useJournal';
import { useCurrentOverlay, useOverlayControls } from '../../src/hooks/useOverlay';
import { ShortcutActions } from '../widget/ShortcutActions';
import { WidgetPreviews } from '../widget/WidgetPreviews';

function WidgetSheet() {
  const snapshot = buildWidgetSnapshot(useJournal());
  return (
    <Sheet title="Widgets and shortcuts">
      <WidgetPreviews snapshot={snapshot} />
      {snapshot.activeProjects.map((project) => (
        <ShortcutActions key={project.id} project={project} />
      ))}
    </Sheet>
  );
}

export function WidgetSection() {
  const { openOverlay } = useOverlayControls();
  const { closeWithAction } = useCurrentOverlay();
  return (
    <Section title="Widgets">
      <ListGroup>
        <ListRow
          title="Widgets and shortcuts"
          hasChevron
          onPress={() => closeWithAction(() => openOverlay(<WidgetSheet />))}
        />
      </ListGroup>
    </Section>
  );
}
