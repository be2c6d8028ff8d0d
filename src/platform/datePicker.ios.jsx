import {useSyncExternalStore} from 'react';
import {Keyboard} from 'react-native';
import {clampDate} from './clampDate';
import DatePickerModal from './DatePickerModal';

const listeners = new Set();
let pendingRequest = null;
let requestCount = 0;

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
  requestCount += 1;
  const date = await new Promise(resolve =>
    setPendingRequest({id: requestCount, options, resolve}),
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
      key={request.id}
      {...request.options}
      onClose={request.resolve}
    />
  );
}

export const datePicker = {pickDateTime, Host: DatePickerHost};
