import CloudIcon from '@hugeicons/core-free-icons/CloudIcon';
import CreditCardIcon from '@hugeicons/core-free-icons/CreditCardIcon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import Mic01Icon from '@hugeicons/core-free-icons/Mic01Icon';
import SmartPhone01Icon from '@hugeicons/core-free-icons/SmartPhone01Icon';
import { View } from 'react-native';

import { useStorefront } from '../../hooks/useStorefront';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { Text } from '../ui/Text';

/** Keep consistent with docs/privacy.md. */
const getTopics = (storeName: string) => [
  {
    icon: SmartPhone01Icon,
    title: 'Your journal',
    text: 'It lives on this phone and needs no account. Your phone’s own backup may include it. Backups and reports you export go only where you send them.',
  },
  {
    icon: CloudIcon,
    title: 'Sync',
    text: 'Off until you sign in. With sync on, your journal’s text is stored in Firebase, a Google service, under your account. Firebase also keeps your sign-in details, such as your email address.',
  },
  {
    icon: Delete02Icon,
    title: 'Deleting',
    text: 'Text you delete is erased from Firebase after 30 days. You can delete your account from Sync in Settings, and your journal stays on this phone. Anything another phone uploads just after that is erased within a day.',
  },
  {
    icon: Image01Icon,
    title: 'Photos',
    text: 'Benchnote never uploads your photos. Their location is removed when you add them.',
  },
  {
    icon: Mic01Icon,
    title: 'Voice',
    text: 'Speech is turned into text on this phone. The audio is never saved or sent.',
  },
  {
    icon: CreditCardIcon,
    title: 'Purchases',
    text: `Payment is handled by ${storeName}. Benchnote sees only your plan and its dates, and keeps them on this phone.`,
  },
];

export function PrivacyTopicList() {
  const { storefront } = useStorefront();
  return (
    <ListGroup>
      {getTopics(storefront.name).map(({ icon, title, text }) => (
        <View key={title} className="flex-row gap-3 p-3.5">
          <IconTile icon={icon} />
          <View className="flex-1 gap-0.5">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="secondary">{text}</Text>
          </View>
        </View>
      ))}
    </ListGroup>
  );
}
