import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {clampDate} from './clampDate';

/**
 * @param {{mode: 'date' | 'time', value: Date, minimumDate?: Date, maximumDate?: Date}} options
 * @returns {Promise<Date | null>} null if the user cancels.
 */
function pickDateTime(options) {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(clampDate(date, options)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

// Android's dialog is a native window, so there is nothing to render.
function DatePickerHost() {
  return null;
}

export const datePicker = {pickDateTime, Host: DatePickerHost};
