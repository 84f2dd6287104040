import { markup } from '@intray/rules/html.js';
import { renderReportHtml } from '@intray/rules/reports/layout.js';

/** Returns a printable page. `photos` are `{name, mime, base64}`: iOS cannot print local files. */
export const renderReportDocument = (report, { photos, ...names }) =>
  String(markup`<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${report.title}</title>
<style>
  @page { margin: 16mm; }
  body { margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  img { max-width: 48%; max-height: 110mm; margin: 12px 1% 0 0; vertical-align: top; break-inside: avoid; }
</style>
</head>
<body>
${renderReportHtml(report, names)}
${photos.map(({ name, mime, base64 }) => markup`<img alt="${name}" src="data:${mime};base64,${base64}">`)}
</body>
</html>`);
