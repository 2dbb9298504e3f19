import File02Icon from '@hugeicons/core-free-icons/File02Icon';
import SecurityCheckIcon from '@hugeicons/core-free-icons/SecurityCheckIcon';
import { useNavigation } from '@react-navigation/native';

import { TermsSheet } from './TermsSheet';
import { useOverlayControls } from '../../hooks/useOverlay';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function PrivacySection() {
  const navigation = useNavigation();
  const { openOverlay } = useOverlayControls();

  return (
    <Section title="Privacy">
      <ListGroup>
        <ListRow
          title="No analytics, no tracking"
          subtitle="Your journal lives on this phone. With sync on, its text is also stored in Firebase under your account."
          leading={<IconTile icon={SecurityCheckIcon} tone="material" />}
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          title="Terms of use"
          leading={<IconTile icon={File02Icon} />}
          hasChevron
          onPress={() => openOverlay(<TermsSheet />)}
        />
      </ListGroup>
    </Section>
  );
}
