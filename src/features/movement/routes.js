import { MovementFormScreen } from './screens/MovementFormScreen';

export const movementRoutes = [{ name: 'MovementForm', component: MovementFormScreen, isModal: true }];
