import {CreditCard} from 'lucide-react';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';

import type {StoreEvent} from '../../../billing/FakeBillingProvider';
import {ActionButton, ActionRow, bindCondition, PanelSection, SelectRow} from '../controls';
import type {SectionProps} from '../PhoneHandle';

const PENDING_EVENTS: [StoreEvent, string][] = [
  ['pay', 'Pay'],
  ['lapse', 'Leave unpaid'],
];

const PAID_EVENTS: [StoreEvent, string][] = [
  ['renew', 'Renew'],
  ['cancel', 'Turn off renewal'],
  ['grace', 'Fail the renewal'],
  ['lapse', 'Lapse'],
  ['refund', 'Refund'],
];

export const StoreSection = observer(function StoreSection({phone}: SectionProps): ReactElement {
  const {subscription} = phone.conditions.values.storeAccount;
  const events = subscription?.status === 'pending' ? PENDING_EVENTS : PAID_EVENTS;
  return (
    <PanelSection
      icon={CreditCard}
      title="Store"
      status={subscription ? `${subscription.productId} · ${subscription.status}` : 'No purchase'}
    >
      <SelectRow
        label="Next purchase"
        options={[
          ['approve', 'Approved'],
          ['cancelled', 'Cancelled'],
          ['pending', 'Pending'],
          ['failed', 'Fails'],
          ['unavailable', 'Store unavailable'],
        ]}
        {...bindCondition(phone, 'storeBehavior')}
      />
      {subscription && (
        <ActionRow>
          {events.map(([event, label]) => (
            <ActionButton
              key={event}
              label={label}
              onClick={() => phone.instance?.platform.billing.triggerEvent(event)}
            />
          ))}
        </ActionRow>
      )}
    </PanelSection>
  );
});
