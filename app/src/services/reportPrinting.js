import { getDevice } from '../services/device';
import { showWarningToast } from '../services/toasts';
import { assertOnline } from '../store/connectionStore';
import { getDirectory } from '../store/directoryStore';
import { getAccount } from '../store/sessionStore';
import { renderReportDocument } from '../templates/reportDocument';
import { selectInlinePhotos } from '../utils/inlinePhotos';
import { readRemoteFileAsBase64 } from './remoteFiles';

export async function printReport(report) {
  await getDevice().printer.printHtml(await createDocument(report));
}

export async function shareReportPdf(report) {
  await getDevice().printer.sharePdf(await createDocument(report), `${report.title}.pdf`);
}

const createDocument = async (report) =>
  renderReportDocument(report, {
    authorName: getDirectory().getMember(report.authorId).name,
    companyName: getAccount().company.name,
    photos: await loadPhotos(report.attachments),
  });

async function loadPhotos(files) {
  try {
    return await Promise.all(selectInlinePhotos(files).map(loadPhoto));
  } catch {
    showWarningToast('The photos could not be loaded, so only their names are shown');
    return [];
  }
}

async function loadPhoto(file) {
  assertOnline();
  return { ...file, base64: await readRemoteFileAsBase64(file) };
}
