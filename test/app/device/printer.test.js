import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { printer } from '../../../app/src/device/printer';

jest.mock('expo-print');
jest.mock('expo-sharing');

const createPrintError = (code) => Object.assign(new Error('Printing failed'), { code });

test("a PDF is shared under the report's title, even one with a slash", async () => {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.create();
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri });
  await printer.sharePdf('<p>Text</p>', 'Sales 1/7.pdf');
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect(new File(uri)).toMatchObject({ name: 'Sales 1_7.pdf', exists: true });
  expect(mimeType).toBe('application/pdf');
});

test('closing the print dialog is not an error', async () => {
  printAsync.mockRejectedValue(createPrintError('ERR_PRINT_INCOMPLETE'));
  await expect(printer.printHtml('<p>Text</p>')).resolves.toBeUndefined();
});

test('a failed print job is an error', async () => {
  printAsync.mockRejectedValue(createPrintError('ERR_PRINTING_JOB_FAILED'));
  await expect(printer.printHtml('<p>Text</p>')).rejects.toThrow('Printing failed');
});
