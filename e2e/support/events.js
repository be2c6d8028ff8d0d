import {getButton, openTab} from './app';

/** Opens Event detail from the first row or card of the Events tab that matches `name`. */
export async function openEvent(page, name) {
  await openTab(page, 'Events');
  await page.getByRole('button', {name}).first().click();
  await getButton(page, 'Add expense').waitFor();
}

export async function openEventOption(page, label) {
  await getButton(page, 'More options').click();
  await getButton(page.getByRole('dialog'), label).click();
}
