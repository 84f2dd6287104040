import { markup } from '@intray/rules/html.js';

/** Returns a printable page with one slip to cut out for each of `logins`. */
export const renderFirstPasswordSlips = (company, logins) =>
  String(markup`<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<title>First passwords</title>
<style>
  @page { margin: 12mm; }
  body { margin: 0; font: 10pt/1.5 sans-serif; }
  section { display: inline-block; box-sizing: border-box; width: 50%; padding: 6mm; border: 1px dashed gray; vertical-align: top; break-inside: avoid; }
  h2 { margin: 0; font-size: 12pt; }
  code { font: bold 11pt monospace; }
</style>
</head>
<body>${logins.map((login) => renderSlip(company, login))}</body>
</html>`);

const renderSlip = (company, { name, unit, userId, password }) => markup`<section>
  <h2>${name}</h2>
  <div>${unit || company.name}</div>
  <p>
    Company code: <code>${company.code}</code><br>
    User ID: <code>${userId}</code><br>
    Password: <code>${password}</code>
  </p>
  <div>Sign in to the Intray app, then choose your own password.</div>
</section>`;
