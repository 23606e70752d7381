export const browserDialog = {
  confirm: async ({ title, message, confirmLabel }) =>
    window.confirm(`${title}\n\n${message}\n\nOK: ${confirmLabel}`),
};

export const browserSystemSettings = {
  openAppSettings: async () => window.alert('On a phone, this opens Evenpace in the system settings.'),
};
