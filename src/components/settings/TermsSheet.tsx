import LinkSquare02Icon from '@hugeicons/core-free-icons/LinkSquare02Icon';
import { View } from 'react-native';

import { useCurrentOverlay } from '../../hooks/useOverlay';
import { useStorefront } from '../../hooks/useStorefront';
import type { Storefront } from '../../services/Billing';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const getClauses = ({ name, termsTitle }: Storefront) => [
  {
    title: 'Payment and renewal',
    text: `Benchnote Pro is billed by ${name}, monthly or yearly, at the price shown when you subscribe. It renews automatically unless you cancel at least 24 hours before the period ends.`,
  },
  {
    title: 'Free trial',
    text: 'A free trial becomes a paid subscription unless you cancel at least 24 hours before it ends.',
  },
  {
    title: 'Cancelling',
    text: `Cancellations and refunds go through ${name}. Deleting the app doesn’t cancel. When Pro ends, you can still view and back up every project, and log sessions in the three most recent.`,
  },
  { title: 'Your journal', text: `Your notes and photos belong to you. The app is provided under ${termsTitle}.` },
];

export function TermsSheet() {
  const { closeWithAction } = useCurrentOverlay();
  const { storefront, openStoreTerms } = useStorefront();

  return (
    <Sheet
      title="Terms of use"
      footer={
        <Button
          role="link"
          label={storefront.termsTitle}
          icon={LinkSquare02Icon}
          variant="secondary"
          className="flex-1"
          onPress={() => closeWithAction(openStoreTerms)}
        />
      }
    >
      {getClauses(storefront).map(({ title, text }) => (
        <View key={title} className="gap-0.5">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="secondary">{text}</Text>
        </View>
      ))}
    </Sheet>
  );
}
