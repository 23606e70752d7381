import { PaywallScreen } from './screens/PaywallScreen';

export const subscriptionRoutes = [{ name: 'Paywall', component: PaywallScreen, isModal: true }];
