import {readFile} from 'node:fs/promises';
import {getButton, openTab} from './app';
import {expect} from './test';

export async function openImport(page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Import products').click();
}

export async function openExport(page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Export for a spreadsheet').click();
}

/** @param {string|Buffer} contents */
export async function chooseFile(page, contents, name = 'products.csv') {
  const chooserEvent = page.waitForEvent('filechooser');
  await page
    .getByRole('button', {name: /^(Choose a.* file|Change file)$/})
    .first()
    .click();
  const chooser = await chooserEvent;
  await chooser.setFiles({
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(contents),
  });
}

/** Holds back the text of each picked file, until the returned function is called. */
export async function holdFileRead(page) {
  const releaseHandle = await page.evaluateHandle(() => {
    const {promise, resolve} = Promise.withResolvers();
    const {text} = Blob.prototype;
    Blob.prototype.text = function () {
      return promise.then(() => text.call(this));
    };
    return resolve;
  });
  return () => releaseHandle.evaluate(release => release());
}

/** Opens a row such as "Price" on the Columns tab, and picks the option that starts with `option`. */
export async function chooseOption(page, title, option) {
  await page.getByRole('button', {name: new RegExp(`^${title} `)}).click();
  await page.getByRole('radio', {name: new RegExp(`^${option}`)}).click();
}

/** @returns {Promise<Record<string, string>>} The text of each shared file, by name. */
export async function shareFiles(page, fileCount) {
  const downloads = [];
  page.on('download', download => downloads.push(download));
  await page.getByRole('button', {name: `Share ${fileCount} file`}).click();
  await expect.poll(() => downloads.length).toBe(fileCount);
  const textsByName = {};
  for (const download of downloads) {
    textsByName[download.suggestedFilename()] = await readFile(
      await download.path(),
      'utf8',
    );
  }
  return textsByName;
}
