import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROW_COUNT,
  MAX_IMPORT_UNPACKED_BYTES,
} from '@intray/rules/org/limits.js';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const { admin } = await server.createCompany({ domain: 'company.example' });
after(server.close);

const previewFile = (content) =>
  admin.uploadFile({ path: '/org/import?preview=true', name: 'members', content });

const csv = await readFile(new URL('../../fixtures/members.csv', import.meta.url), 'utf8');
const table = csv
  .trim()
  .split('\r\n')
  .map((line) => line.split(','));
const toCsv = (rows) => rows.map((cells) => cells.join(',')).join('\n');
const toWorkbook = (rows) => writeExcelFile(rows).toBuffer();
const expectedPreview = await previewFile(csv);

const HEADER = ['User ID', 'Name', 'Email'];
const createOneMemberWorkbook = (userIdCell) =>
  toWorkbook([HEADER, [userIdCell, 'Mina', 'mina@company.example']]);

async function editSheetXml(editXml) {
  const files = unzipSync(await createOneMemberWorkbook('mina'));
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...files, [path]: strToU8(editXml(strFromU8(files[path]))) }, { level: 1 });
}

const EQUIVALENT_FILES = {
  semicolons: csv.replaceAll(',', ';'),
  'tabs and an empty first column': csv.replaceAll(',', '\t').replace(/^(?=.)/gm, '\t'),
  'CR line ends': csv.replaceAll('\r\n', '\r'),
  'reversed columns': toCsv(table.map((cells) => cells.toReversed())),
  'another header spelling': csv.replace('User ID,Name,Email', 'USER_ID,name *,E-mail (work)'),
  'a byte-order mark': `\ufeff${csv}`,
  'blank rows': csv.replaceAll('\r\n', '\r\n\r\n,,,,,,\r\n'),
  'stray spaces around quoted cells': toCsv(
    table.map((cells) => cells.map((cell) => ` "${cell}" `)),
  ),
  'a title above the header': `Staff list; January, "final"\n\n${csv}`,
  'decomposed accents': csv.normalize('NFD'),
  'a full-width role': csv.replace('admin', 'Ａｄｍｉｎ'),
  'the .xlsx format': await toWorkbook(table),
};

const REFUSED_FILES = {
  'a Windows-1252 file': [Buffer.from(csv, 'latin1'), 400, /CSV UTF-8/],
  'a file without a header': [toCsv(table.slice(1)), 400, /header row/],
  'an unclosed quotation mark': [csv.replace('00017', '\n"00017'), 400, /^Row 4 /],
  'a truncated workbook': [(await toWorkbook(table)).subarray(0, 900), 400, /cannot be read/],
  'a file above the size limit': [Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'), 413, /5 MB/],
  'a file above the row limit': [
    csv + 'a,b,c,,,,\n'.repeat(MAX_IMPORT_ROW_COUNT),
    413,
    /20,000 rows/,
  ],
  'a zip bomb': [
    await editSheetXml((xml) => xml + ' '.repeat(MAX_IMPORT_UNPACKED_BYTES)),
    413,
    /too much/,
  ],
  'a sheet of billions of cells': [
    await editSheetXml((xml) => xml.replace('"C2"', '"ZZZZZZZ2"')),
    413,
    /too much/,
  ],
};

test('a CSV file keeps its leading zeros and Hangul', () => {
  assert.equal(expectedPreview.rows.length, 12);
  assert.deepEqual(expectedPreview.rows[0], {
    userId: '00001',
    name: '윤하람',
    email: 'haram.yoon@company.example',
    recoveryEmail: null,
    phone: '01000000101',
    title: '대표이사',
    unit: 'Management',
    role: 'admin',
  });
});

for (const [variation, content] of Object.entries(EQUIVALENT_FILES)) {
  test(`a file with ${variation} reads the same`, async () => {
    assert.deepEqual(await previewFile(content), expectedPreview);
  });
}

for (const [description, [content, status, message]] of Object.entries(REFUSED_FILES)) {
  test(`${description} is refused with its cause`, async () => {
    await assert.rejects(previewFile(content), { status, message });
  });
}

test('a plain number in a workbook is read as it is shown', async () => {
  const { rows } = await previewFile(await createOneMemberWorkbook(1042));
  assert.equal(rows[0].userId, '1042');
});

test('a number shown with leading zeros is never read without them', async () => {
  const { errors } = await previewFile(
    await createOneMemberWorkbook({ value: 42, type: Number, format: '00000' }),
  );
  assert.match(errors[0].message, /^User ID: .* leading zeros/);
});

test('an error names the row that a spreadsheet shows, and the column', async () => {
  const { errors } = await previewFile(
    `Staff\n\n${HEADER}\na,"Two\nlines",a@company.example\n\nb,Bo,b@`,
  );
  assert.deepEqual(errors, [
    { row: 6, column: 'Email', message: 'Email: “b@” is not a mail address' },
  ]);
});

test('a missing required column is named', async () => {
  const { errors } = await previewFile('User ID,Name\nmina,Mina');
  assert.deepEqual(
    errors.map(({ column }) => column),
    ['Email'],
  );
});

test('an unquoted comma never shifts a value into the next column', async () => {
  const { errors } = await previewFile(
    `${HEADER},Title,Unit\na,Al,a@company.example,Head, Sales,Seoul`,
  );
  assert.match(errors[0].message, /more cells than the header/);
});

test('a phone number that a spreadsheet shortened is an error', async () => {
  const { errors } = await previewFile(`${HEADER},Phone\na,Al,a@company.example,8.21E+11`);
  assert.equal(errors[0].column, 'Phone');
});
