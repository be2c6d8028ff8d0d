import DateTimePicker from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Modal} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {i18n} from '../i18n';
import {LIGHT_THEMES} from '../theme/themes';
import {datePicker} from './datePicker.ios';

const INITIAL_DATE = new Date('2026-05-09T10:00:00Z');

function renderHost() {
  render(
    <I18nextProvider i18n={i18n}>
      <PaperProvider theme={LIGHT_THEMES.paper}>
        <datePicker.Host />
      </PaperProvider>
    </I18nextProvider>,
  );
}

function openPicker(options) {
  let pendingDate;
  act(() => {
    pendingDate = datePicker.pickDateTime({
      mode: 'date',
      value: INITIAL_DATE,
      ...options,
    });
  });
  return pendingDate;
}

function selectDate(timestamp) {
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    new Date(timestamp),
  );
}

// Jest has no native modal, so the dismissal that follows a button press is fired here.
async function closePicker(buttonName) {
  fireEvent.press(screen.getByRole('button', {name: buttonName}));
  await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());
}

beforeEach(renderHost);

test('resolves to the selected date on Done', async () => {
  const pendingDate = openPicker();
  selectDate('2026-05-16T10:00:00Z');

  await closePicker('Done');

  expect(await pendingDate).toEqual(new Date('2026-05-16T10:00:00Z'));
});

test('resolves to null on Cancel', async () => {
  const pendingDate = openPicker();
  selectDate('2026-05-16T10:00:00Z');

  await closePicker('Cancel');

  expect(await pendingDate).toBeNull();
});

test('limits an unchanged initial value to minimumDate', async () => {
  const pendingDate = openPicker({
    minimumDate: new Date('2026-06-01T00:00:00Z'),
  });

  await closePicker('Done');

  expect(await pendingDate).toEqual(new Date('2026-06-01T00:00:00Z'));
});

test('starts a second request from its own value', async () => {
  const pendingDate = openPicker().then(() =>
    datePicker.pickDateTime({
      mode: 'date',
      value: new Date('2026-07-04T10:00:00Z'),
    }),
  );
  await closePicker('Done');

  await closePicker('Done');

  expect(await pendingDate).toEqual(new Date('2026-07-04T10:00:00Z'));
});

test('resolves to null for a request made while the picker is open', async () => {
  openPicker();

  const pendingDate = openPicker();
  await closePicker('Done');

  expect(await pendingDate).toBeNull();
});
