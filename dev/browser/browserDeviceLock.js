export const browserDeviceLock = {
  authenticateOwner: async (promptMessage) =>
    window.confirm(`${promptMessage}\n\nOK stands in for biometrics or the passcode.`)
      ? 'authenticated'
      : 'refused',

  /** A browser has no app switcher. */
  setIsHiddenInAppSwitcher: async () => {},
};
