import { PaywallScreen } from '@/app/billing/paywall.screen';
import { SubscriptionScreen } from '@/app/billing/subscription.screen';

import { modalOptions } from '../screen-options';

export const billingRoutes = {
  Paywall: { screen: PaywallScreen, options: modalOptions },
  Subscription: SubscriptionScreen,
};
