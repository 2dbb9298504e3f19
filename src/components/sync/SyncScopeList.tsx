import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import Note01Icon from '@hugeicons/core-free-icons/Note01Icon';
import { useNavigation } from '@react-navigation/native';

import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function SyncScopeList() {
  const navigation = useNavigation();
  return (
    <Section title="What syncs">
      <ListGroup>
        <ListRow
          title="Everything you write"
          subtitle="Projects, sessions, materials, issues and next steps, stored in Firebase under your account."
          leading={<IconTile icon={Note01Icon} tone="accent" />}
        />
        <ListRow
          title="Photos stay on this phone"
          subtitle="Export a backup to move them."
          leading={<IconTile icon={Image01Icon} tone="material" />}
          hasChevron
          onPress={() => navigation.navigate('ExportBackup')}
        />
      </ListGroup>
    </Section>
  );
}
