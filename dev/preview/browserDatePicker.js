import {format, parse} from 'date-fns';

const INPUT_PATTERNS = {date: 'yyyy-MM-dd', time: 'HH:mm'};

function pickDateTime({mode, value, minimumDate, maximumDate}) {
  const pattern = INPUT_PATTERNS[mode];
  const dialog = document.createElement('dialog');
  dialog.innerHTML = `
    <form method="dialog">
      <input required aria-label="Picked ${mode}" type="${mode}" />
      <button value="set">Set</button>
      <button formnovalidate>Cancel</button>
    </form>`;
  const input = dialog.querySelector('input');
  input.value = format(value, pattern);
  input.min = minimumDate ? format(minimumDate, pattern) : '';
  input.max = maximumDate ? format(maximumDate, pattern) : '';
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(
        dialog.returnValue === 'set'
          ? parse(input.value, pattern, value)
          : null,
      );
    });
  });
}

export const browserDatePicker = {pickDateTime, Host: () => null};
