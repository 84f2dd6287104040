import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PdfUtil } from 'react-native-pdf-light';
import FileContent from '../../../app/src/components/files/FileContent';
import { documentViewer } from '../../../app/src/device/documentViewer';
import { setDevice } from '../../../app/src/services/device';

const PDF_FILE = {
  uri: encodeURI('file:///cache/공급 계약.pdf'),
  name: '공급 계약.pdf',
  mime: 'application/pdf',
};
const WORKBOOK_FILE = { uri: 'file:///cache/a.xlsx', name: 'a.xlsx', mime: 'application/zip' };
const ARCHIVE_FILE = { uri: 'file:///cache/a.zip', name: 'a.zip', mime: 'application/zip' };

const getPdfProps = () => screen.UNSAFE_getByType('ZoomPdfView').props;
const getWebViewProps = () => screen.UNSAFE_getByType('WebView').props;

setDevice({ documentViewer });

test('a secure PDF is drawn inside the app, from its decoded path', async () => {
  render(<FileContent localFile={PDF_FILE} isSecure />);
  await screen.findByText('Page 1 of 2');
  expect(getPdfProps()).toMatchObject({ source: 'file:///cache/공급 계약.pdf', page: 0 });
});

test('Next page stops at the last page', async () => {
  render(<FileContent localFile={PDF_FILE} isSecure />);
  fireEvent.press(await screen.findByLabelText('Next page'));
  expect(getPdfProps().page).toBe(1);
  expect(screen.getByLabelText('Next page')).toBeDisabled();
});

test('a secure PDF with a password of its own is explained', async () => {
  PdfUtil.getPageCount.mockImplementationOnce(
    Platform.select({ ios: async () => 0, android: () => Promise.reject(new Error('password')) }),
  );
  render(<FileContent localFile={PDF_FILE} isSecure />);
  expect(await screen.findByText(/a PDF without a password/)).toBeOnTheScreen();
});

test('a secure file that the device cannot show is offered to no other app', () => {
  render(<FileContent localFile={ARCHIVE_FILE} isSecure />);
  expect(screen.getByText(/a secure file never leaves Intray/)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test('an ordinary file that the device cannot show is offered to another app', () => {
  render(<FileContent localFile={ARCHIVE_FILE} />);
  expect(screen.getByRole('button', { name: 'Open in another app' })).toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
  test('the text of a secure workbook cannot be selected', () => {
    render(<FileContent localFile={WORKBOOK_FILE} isSecure />);
    expect(getWebViewProps().textInteractionEnabled).toBe(false);
  });

  test('a workbook loads its own sheets, and no web address', () => {
    render(<FileContent localFile={WORKBOOK_FILE} />);
    const { onShouldStartLoadWithRequest: shouldLoad } = getWebViewProps();
    expect(shouldLoad({ url: 'x-apple-ql-id://1/x-apple-ql-magic/sheet.html' })).toBe(true);
    expect(shouldLoad({ url: 'https://intray.test' })).toBe(false);
  });
}
