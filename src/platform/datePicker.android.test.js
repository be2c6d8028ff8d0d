import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {datePicker} from './datePicker.android';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn()},
}));

const options = {
  mode: 'time',
  value: new Date('2026-05-09T10:00:00Z'),
  maximumDate: new Date('2026-05-09T12:00:00Z'),
};

test('resolves to the picked time', async () => {
  DateTimePickerAndroid.open.mockImplementation(({onValueChange}) =>
    onValueChange({}, new Date('2026-05-09T11:15:00Z')),
  );

  const date = await datePicker.pickDateTime(options);

  expect(date).toEqual(new Date('2026-05-09T11:15:00Z'));
});

test('limits a picked time to maximumDate', async () => {
  DateTimePickerAndroid.open.mockImplementation(({onValueChange}) =>
    onValueChange({}, new Date('2026-05-09T18:00:00Z')),
  );

  const date = await datePicker.pickDateTime(options);

  expect(date).toEqual(new Date('2026-05-09T12:00:00Z'));
});

test('resolves to null when the dialog is dismissed', async () => {
  DateTimePickerAndroid.open.mockImplementation(({onDismiss}) => onDismiss());

  const date = await datePicker.pickDateTime(options);

  expect(date).toBeNull();
});
