export function WorkoutsScreen() {
  return null;
}
