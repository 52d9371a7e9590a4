import { Alert } from 'react-native';

import type { Dialogs } from '@/services';

// `cancelable` lets Android's back button, or a tap outside the dialog, dismiss it.
export const dialogs: Dialogs = {
  showAlert: ({ title, message, dismissLabel }) =>
    Alert.alert(title, message, [{ text: dismissLabel }], { cancelable: true }),

  requestConfirmation: ({ title, message, dismissLabel, destructiveLabel }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: dismissLabel, style: 'cancel', onPress: () => resolve(false) },
          { text: destructiveLabel, style: 'destructive', onPress: () => resolve(true) },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
