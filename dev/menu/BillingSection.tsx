import { useStore } from 'zustand';

import { OptionChips } from './OptionChips';
import { ChoiceRow } from '../../src/components/ui/ChoiceRow';
import { ListGroup } from '../../src/components/ui/ListGroup';
import { ListRow } from '../../src/components/ui/ListRow';
import { Section } from '../../src/components/ui/Section';
import { getTier, type Tier } from '../../src/domain/entitlement';
import { SECOND_MS } from '../../src/domain/time';
import { useStores } from '../../src/hooks/useStores';
import type { DevFakes } from '../devServices';
import { CONNECTION_MODES, PURCHASE_MODES } from '../fakes/fakeBilling';

const TIERS: Tier[] = ['free', 'trial', 'paid', 'lapsed'];

export function BillingSection({ fakes: { billing } }: { fakes: DevFakes }) {
  const { getCurrentTime } = useStores().services;
  const { entitlement, connectionMode, purchaseMode, pendingPlanId, hasRestorablePurchase } = useStore(billing.state);

  return (
    <Section title="Billing">
      <OptionChips
        label="Tier"
        options={TIERS}
        value={getTier(entitlement, getCurrentTime())}
        onChange={billing.setTier}
      />
      <OptionChips
        label="Store connection"
        options={CONNECTION_MODES}
        value={connectionMode}
        onChange={(mode) => billing.state.setState({ connectionMode: mode })}
      />
      <OptionChips
        label="Purchase result"
        options={PURCHASE_MODES}
        value={purchaseMode}
        onChange={(mode) => billing.state.setState({ purchaseMode: mode })}
      />
      <ListGroup>
        {pendingPlanId !== null && (
          <ListRow title="Approve the pending purchase" onPress={billing.approvePendingPurchase} />
        )}
        <ListRow title="Set paid, expiring in 10 seconds" onPress={() => billing.scheduleExpiry(10 * SECOND_MS)} />
        <ChoiceRow
          role="checkbox"
          title="Restore finds a subscription"
          isChecked={hasRestorablePurchase}
          onPress={() => billing.state.setState({ hasRestorablePurchase: !hasRestorablePurchase })}
        />
      </ListGroup>
    </Section>
  );
}
