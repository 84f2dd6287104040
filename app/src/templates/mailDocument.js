import { markup } from '@intray/rules/html.js';
import colors from '../theme/colors.json';

/**
 * Returns the page around `html`, a mail that the server has sanitized. `options` are read by
 * MAIL_DOCUMENT_SCRIPT: `{isDark, fontScale, imageUrlsByFileId, showsRemoteImages, showsHistory}`.
 */
export const renderMailDocument = (html, options) =>
  `${renderDocumentStart(options)}${html}</mail-content></mail-frame></body></html>`;

// No script may run, and without `showsRemoteImages` nothing may be fetched.
const buildSecurityPolicy = (showsRemoteImages) =>
  [
    "default-src 'none'",
    "style-src 'unsafe-inline'",
    showsRemoteImages ? 'img-src data: https:' : 'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');

// The inline !important declarations outrank the mail's own rules for html, body and *.
const PAGE_STYLE = `display: block !important; margin: 0 !important; padding: 0 !important;
  width: auto !important; min-width: 0 !important; height: auto !important;
  background: none !important; overflow: visible !important`;

const renderDocumentStart = (options) => markup`<!doctype html>
<html style="${PAGE_STYLE}"><head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${buildSecurityPolicy(options.showsRemoteImages)}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
  body { color: ${colors.light.title}; font: 16px/1.5 -apple-system, Roboto, sans-serif;
    overflow-wrap: break-word; -webkit-text-size-adjust: 100%; }
  mail-frame { display: block; overflow: auto hidden; }
  mail-table { display: block; max-width: ${100 / options.fontScale}vw; overflow-x: auto; }
  mail-content { display: flow-root; transform-origin: 0 0; }
  a:where([href]) { color: ${colors.light.action}; overflow-wrap: anywhere; }
  pre { white-space: pre-wrap; }
  blockquote { margin: 8px 0; padding-left: 12px; border-left: 2px solid ${colors.dark.secondary}; }
</style>
</head>
<body style="${PAGE_STYLE}" data-options="${JSON.stringify(options)}"><mail-frame><mail-content>`;
