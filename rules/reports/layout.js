import { format, parseISO } from 'date-fns';
import { formatFormLines, formatFormValue } from '../formFields.js';
import { markup } from '../html.js';

// The one layout of a report outside the app: on paper, in a PDF and in the outside mail.

export const REPORT_TYPE_NAMES = { daily: 'Daily report', occasional: 'Occasional report' };

// Mail clients drop style sheets, so every style is inline.
const CELL_STYLE = 'padding:8px 12px;border-bottom:1px solid #E5E7EB;vertical-align:top';
const STYLES = {
  page: "max-width:720px;font-family:-apple-system,'Segoe UI',Roboto,'Apple SD Gothic Neo','Malgun Gothic',sans-serif;font-size:15px;line-height:1.6;color:#1F2937;word-break:keep-all;overflow-wrap:anywhere",
  overline: 'margin:0;font-size:12px;font-weight:700;letter-spacing:0.5px;color:#4F46E5',
  title: 'margin:4px 0;font-size:24px;line-height:1.3',
  byline: 'margin:0 0 20px;padding-bottom:16px;border-bottom:3px solid #4F46E5;color:#4B5563',
  table: 'width:100%;margin-bottom:20px;border-collapse:collapse;border-top:1px solid #E5E7EB',
  label: `${CELL_STYLE};width:34%;text-align:left;font-weight:400;color:#4B5563;background:#F9FAFB`,
  files:
    'margin:20px 0 0;padding-top:12px;border-top:1px solid #E5E7EB;font-size:13px;color:#4B5563',
};

/** Returns a `markup` fragment. Comments and readers are never part of it. */
export function renderReportHtml(report, { authorName, companyName }) {
  const fileNames = report.attachments.map((file) => file.name).join(', ');
  const rows = listFilledFields(report).map(
    ({ label, text }) =>
      markup`<tr><th scope="row" style="${STYLES.label}">${label}</th><td style="${CELL_STYLE}">${renderText(text)}</td></tr>`,
  );
  return markup`<div style="${STYLES.page}">
<p style="${STYLES.overline}">${companyName} · ${getReportKindName(report)}</p>
<h1 style="${STYLES.title}">${report.title}</h1>
<p style="${STYLES.byline}">${formatByline(report, authorName)}</p>
${rows.length > 0 && markup`<table style="${STYLES.table}">${rows}</table>`}
${renderText(report.body)}
${fileNames && markup`<p style="${STYLES.files}">Files: ${fileNames}</p>`}
</div>`;
}

/** Returns a "Label: value" line per filled field, then the body. */
export function renderReportText({ form, values, body }) {
  const fieldLines = formatFormLines(form?.fields ?? [], values);
  return [fieldLines.join('\n'), body].filter(Boolean).join('\n\n');
}

export const getReportKindName = ({ form, type }) => form?.name ?? REPORT_TYPE_NAMES[type];

export const formatShortDate = (date) => format(parseISO(date), 'MMM d');

export const formatByline = ({ reportDate }, authorName) =>
  `${authorName} · ${format(parseISO(reportDate), 'EEEE, MMMM d, yyyy')}`;

/** Returns the form's fields that have a value, each with its display `text`. */
export const listFilledFields = ({ form, values }) =>
  (form?.fields ?? [])
    .map((field) => ({ ...field, text: formatFormValue(field, values[field.key]) }))
    .filter(({ text }) => text !== '');

// Outlook ignores `white-space`, so line breaks are elements.
function renderText(text) {
  const lines = text.split(/\r?\n/).map((line, index) => [index > 0 && markup`<br>`, line]);
  return markup`<div style="white-space:pre-wrap">${lines}</div>`;
}
