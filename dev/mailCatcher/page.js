import { markup } from '@intray/rules/html.js';

export const renderCatcherPage = (messages, notice) =>
  String(markup`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Intray mail catcher</title>
<style>
  body { margin: 0 auto; max-width: 760px; padding: 16px; background: #f9fafb; color: #1f2937;
    font: 14px/1.5 system-ui, sans-serif; }
  article { margin: 12px 0; padding: 16px; border-radius: 16px; background: #fff;
    box-shadow: 0 2px 4px #0000001a; }
  h2 { margin: 0; font-size: 16px; }
  pre { white-space: pre-wrap; overflow-wrap: anywhere; font: inherit; }
  iframe { width: 100%; height: 420px; border: 1px solid #e5e7eb; border-radius: 12px; }
  summary { padding: 12px 0; color: #2563eb; font-weight: 600; cursor: pointer; }
  form, label { display: grid; gap: 8px; }
  select, textarea, button { padding: 12px; border: 1px solid #e5e7eb; border-radius: 12px;
    font: inherit; }
  button { background: #2563eb; color: #fff; font-weight: 600; }
  [role=status] { padding: 12px; border-radius: 12px; background: #dbeafe; color: #1d4ed8; }
</style>
<h1>Mail catcher</h1>
<p>Mail for outside addresses stops here. Reload to see new mail.</p>
${notice && markup`<p role="status">${notice}</p>`}
${messages.length > 0 ? messages.map(renderMessage) : markup`<p>Nothing has been caught yet.</p>`}
</html>`);

const renderMessage = ({ index, recipients, mail }) => markup`
<article>
  <h2>${mail.subject ?? '(no subject)'}</h2>
  <p>From ${mail.from?.text} to ${recipients.join(', ')}</p>
  ${mail.html && markup`<iframe title="HTML body" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="${`<base target="_blank">${mail.html}`}"></iframe>`}
  <pre>${mail.text}</pre>
  ${mail.attachments.map(
    (file, fileIndex) =>
      markup`<p><a href="/messages/${index}/files/${fileIndex}">${file.filename}</a></p>`,
  )}
  ${renderReplyForm(index, recipients)}
</article>`;

const renderReplyForm = (index, recipients) => markup`
<details>
  <summary>Reply</summary>
  <form method="post" action="/messages/${index}/reply">
    <label>From
      <select name="from">${recipients.map((address) => markup`<option>${address}</option>`)}</select>
    </label>
    <label>Message <textarea name="text" rows="4" required></textarea></label>
    <button>Send reply</button>
  </form>
</details>`;
