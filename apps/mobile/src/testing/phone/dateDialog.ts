// Stands in for Android's dialogs in @react-native-community/datetimepicker, after
// `DatePickerModule.java`: opening one that is open resets it, and only the first call is answered.
import { state } from './state';

export const dateDialog = (action) => ({
  open: ({ value }) =>
    new Promise((resolve) => {
      function close(result) {
        state.dialog = null;
        resolve(result);
      }
      state.dialog ??= {
        confirm: () => close({ action, timestamp: state.dialog.shows }),
        dismiss: () => close({ action: 'dismissedAction' }),
      };
      state.dialog.shows = value;
    }),
  dismiss: async () => state.dialog?.dismiss(),
});
