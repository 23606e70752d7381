import { LockOfferScreen } from './screens/LockOfferScreen';

export const lockRoutes = [{ name: 'LockOffer', component: LockOfferScreen, isModal: true }];
