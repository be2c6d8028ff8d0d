import {listColumnChoices} from './columns';
import {parseTable} from './table';

test('finds a translated header below a title', async () => {
  const table = await parseTable('Hofladen\nArtikel;Preis\nHonig;8,50');

  expect(table).toEqual({
    headers: ['Artikel', 'Preis'],
    rows: [{rowNumber: 3, cells: ['Honig', '8,50']}],
    delimiter: ';',
  });
});

test('keeps the first row of a file without a header', async () => {
  const {headers, rows} = await parseTable('Honey,8.50\nJam,6.00');

  expect([headers, rows.length]).toEqual([['', ''], 2]);
});

test('does not count the separator hint as a row', async () => {
  const {rows} = await parseTable('sep=;\r\nName;Price\r\nJam;6');

  expect(rows).toEqual([{rowNumber: 2, cells: ['Jam', '6']}]);
});

test('reads quoted line breaks across chunk boundaries', async () => {
  const note = 'a "b",\n'.repeat(100);
  const line = `Jam,6,"${note.replaceAll('"', '""')}"\n`;

  const {rows} = await parseTable(`Name,Price,Note\n${line.repeat(1000)}`);

  expect(rows.filter(row => row.cells[2] === note)).toHaveLength(1000);
  expect(rows.at(-1).rowNumber).toBe(1001);
});

test.each([
  ['Latin-1', Buffer.from('Name,Price\nCrème,8', 'latin1'), 'notUtf8'],
  ['UTF-16', Buffer.from('\ufeffName,Price\nJam,8', 'utf16le'), 'notUtf8'],
  ['an xlsx workbook', Buffer.from('504b0304ff00', 'hex'), 'notCsv'],
  ['an xls workbook', Buffer.from('d0cf11e0a1b11ae100', 'hex'), 'notCsv'],
  ['JSON', '[{"name":"Jam","price":8}]', 'notCsv'],
  ['one column', 'Jam\nHoney', 'notCsv'],
  ['an empty file', '', 'empty'],
  ['a header alone', 'Name,Price\n', 'empty'],
])('refuses %s', async (_, contents, code) => {
  await expect(parseTable(contents.toString())).rejects.toMatchObject({code});
});

test('names the row of a quote that would swallow the rows after it', async () => {
  const text = 'Name,Price\nJam,6\n"Raw honey,8\nSoap,4';

  await expect(parseTable(text)).rejects.toMatchObject({
    code: 'brokenQuotes',
    rowNumber: 3,
  });
});

test('offers translated location columns as one choice', () => {
  const headers = ['Artikel', 'Lager [Nord]', 'Lager [Süd]'];

  expect(listColumnChoices(headers, 'stock')).toEqual([[1, 2], [0], [1], [2]]);
});
