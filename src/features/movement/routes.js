import { MovementFormScreen } from './screens/MovementFormScreen';

export const movementRoutes = [
  { name: 'MovementForm', getComponent: () => MovementFormScreen, isModal: true },
];
