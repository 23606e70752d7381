import { LockOfferScreen } from './screens/LockOfferScreen';

export const lockRoutes = [{ name: 'LockOffer', getComponent: () => LockOfferScreen, isModal: true }];
