import { PaywallScreen } from './screens/PaywallScreen';

export const subscriptionRoutes = [{ name: 'Paywall', getComponent: () => PaywallScreen, isModal: true }];
