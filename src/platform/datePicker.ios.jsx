import {useSyncExternalStore} from 'react';
import {Keyboard} from 'react-native';
import {clampDate} from './clampDate';
import DatePickerModal from './DatePickerModal';

const listeners = new Set();
let pendingRequest = null;

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function setPendingRequest(request) {
  pendingRequest = request;
  listeners.forEach(listener => listener());
}

/**
 * @param {{mode: 'date' | 'time', value: Date, minimumDate?: Date, maximumDate?: Date}} options
 * @returns {Promise<Date | null>} null if the user cancels, or if a picker is already open.
 */
async function pickDateTime(options) {
  if (pendingRequest) {
    return null;
  }
  Keyboard.dismiss();
  const date = await new Promise(resolve =>
    setPendingRequest({options, resolve}),
  );
  setPendingRequest(null);
  return date && clampDate(date, options);
}

function DatePickerHost() {
  const request = useSyncExternalStore(subscribe, () => pendingRequest);
  if (!request) {
    return null;
  }
  return (
    <DatePickerModal
      {...request.options}
      onConfirm={request.resolve}
      onCancel={() => request.resolve(null)}
    />
  );
}

export const datePicker = {pickDateTime, Host: DatePickerHost};
