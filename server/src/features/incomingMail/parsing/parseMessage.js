import { markup } from '@intray/rules/html.js';
import { HTML_ATTRIBUTES } from '@intray/rules/incomingMail/htmlAttributes.js';
import {
  MAX_ENCODED_TEXT_BYTES,
  MAX_INLINE_IMAGE_BYTES,
} from '@intray/rules/incomingMail/limits.js';
import { getCompany } from '../../../common/companies.js';
import { readDeliveryReport } from '../deliveryReports.js';
import { readFileText, storeOriginalFile } from './partFiles.js';
import { readContent } from './readContent.js';

const INLINE_MIME_PATTERN = /^image\/(png|p?jpe?g|gif|webp|bmp)$/;
const INCOMPLETE_NOTICE = 'Not all of this message can be shown here. The original is attached.';
const NOTICE_STYLE = 'margin-bottom:16px;padding:12px;border:1px solid #9ca3af;border-radius:12px';

/**
 * Stores the files of `original`, and returns the fields that `storeReceivedMail` takes and
 * `deliveryReport`. It throws only for the server's own faults, never for the message's.
 */
export async function parseMessage(context, source) {
  const { companyId, original } = source;
  const content = await readContent(context, source);
  const { headers, text, files } = content;
  const html =
    content.html &&
    (await context.workerPool.runTask('sanitizeHtml', {
      html: content.html,
      files,
      subject: headers.subject,
    }));

  const noticeLines = await describeInvitation(context, companyId, files);
  const attachedFiles = markInlineFiles(files, html);
  if (!content.isComplete || (content.html && !html)) {
    noticeLines.push(INCOMPLETE_NOTICE);
    attachedFiles.push(await storeOriginalFile(context, companyId, original.openContent()));
  }

  return {
    ...headers,
    ...prependNotice({ text, html }, noticeLines),
    date: headers.date > 0 && headers.date < context.clock.now() ? headers.date : null,
    hasRemoteImages: html?.includes(` ${HTML_ATTRIBUTES.remoteUrl}="`),
    files: attachedFiles,
    deliveryReport: await readDeliveryReport(context, content),
  };
}

// Only an image that the app will show inline keeps its `contentId`. The rest are ordinary files.
function markInlineFiles(files, html) {
  let remainingBytes = MAX_INLINE_IMAGE_BYTES;
  return files.map(({ contentId, ...file }) => {
    const isShown = INLINE_MIME_PATTERN.test(file.mime) && html?.includes(file.id);
    if (!isShown || file.sizeBytes > remainingBytes) return file;
    remainingBytes -= file.sizeBytes;
    return { ...file, contentId };
  });
}

// An invitation often has its time and place in the calendar part only.
async function describeInvitation(context, companyId, files) {
  const calendarFile = files.find((file) =>
    ['text/calendar', 'application/ics'].includes(file.mime),
  );
  if (!calendarFile) return [];
  const { timeZone } = await getCompany(context, companyId);
  const text = await readFileText(context, calendarFile, MAX_ENCODED_TEXT_BYTES);
  return (await context.workerPool.runTask('describeInvitation', { text, timeZone })) ?? [];
}

function prependNotice({ text, html }, lines) {
  if (lines.length === 0) return { text, html };
  const rows = lines.map((line) => markup`<div>${line}</div>`);
  return {
    text: `${lines.join('\n')}\n\n${text}`.trimEnd(),
    html: html && markup`<div style="${NOTICE_STYLE}">${rows}</div>` + html,
  };
}
