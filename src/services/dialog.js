import { Alert } from 'react-native';

/**
 * @typedef {object} Confirmation
 * @property {string} title
 * @property {string} message
 * @property {string} confirmLabel
 * @property {string} [cancelLabel]
 * @property {boolean} [isDestructive]
 */

export const dialog = {
  /**
   * @param {Confirmation} confirmation
   * @returns {Promise<boolean>} Whether the user confirmed.
   */
  confirm({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive = false }) {
    return new Promise((resolve) => {
      const buttons = [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ];
      Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
    });
  },
};
