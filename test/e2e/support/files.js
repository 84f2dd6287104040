import { text as readText } from 'node:stream/consumers';
import { drawShelfPhoto } from '../../../dev/sampleCompany/reports/shelfPhoto.js';
import { getButton } from './actions.js';

export const createTextFile = (name, content) => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(content),
});

/** `file` is a path or `{name, mimeType, buffer}`; `source` is 'Files' or 'Album'. */
export async function attachFile(page, file, source = 'Files') {
  await getButton(page, 'Attach files or photos').click();
  await chooseFile(page, getButton(page, source), file);
}

export const attachPhoto = (page, name) =>
  attachFile(page, { name, mimeType: 'image/png', buffer: drawShelfPhoto() }, 'Album');

export async function chooseFile(page, button, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(file);
}

/** Clicks `button`, and resolves to the text of the file that it downloads. */
export async function downloadText(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return readText(await download.createReadStream());
}
