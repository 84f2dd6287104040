import { FILE_COUNT_MESSAGE, FILE_SIZE_MESSAGE } from '@intray/rules/attachments.js';
import { markup } from '@intray/rules/html.js';
import { MAX_BODY_LENGTH, MAX_FILE_BYTES, MAX_FILES_PER_ITEM } from '@intray/rules/limits.js';
import { ACCESS_MESSAGES } from '@intray/rules/mail/states.js';

// The page has no bundler, so the rules that it needs travel in an attribute.
const PAGE_RULES = {
  ACCESS_MESSAGES,
  FILE_COUNT_MESSAGE,
  FILE_SIZE_MESSAGE,
  MAX_FILE_BYTES,
  MAX_FILES_PER_ITEM,
};

// URLs are relative, because PUBLIC_URL may have a path.
export const SECURE_PAGE_HTML = String(markup`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>Secure mail · Intray</title>
  <link rel="icon" href="secure/assets/logo.svg">
  <link rel="stylesheet" href="secure/assets/page.css">
  <script type="module" src="secure/assets/page.js"></script>
</head>
<body data-rules="${JSON.stringify(PAGE_RULES)}">
  <main>
    <header>
      <img src="secure/assets/logo.svg" alt="" width="64" height="64">
      <h1>Secure mail</h1>
      <p id="sender" class="secondary"></p>
    </header>
    <noscript><p class="notice">Switch on JavaScript to open this mail.</p></noscript>
    <p id="page-status" class="notice" role="status"></p>

    <form id="unlock-form" class="card narrow" hidden>
      <label for="password">Password</label>
      <div class="input-row">
        <input id="password" type="password" required autocomplete="off" autocapitalize="none" spellcheck="false">
        <button id="reveal-password" type="button" class="text">Show</button>
      </div>
      <p id="hint" class="secondary"></p>
      <p class="notice" role="status"></p>
      <button id="unlock">Open mail</button>
      <button id="request-password" type="button" class="text">Ask for the password</button>
    </form>

    <section id="closed-view" class="card narrow" hidden>
      <h2 id="closed-reason"></h2>
      <p id="closed-advice" class="secondary"></p>
      <p class="notice" role="status"></p>
      <button id="request-renewal" type="button">Ask for more time</button>
    </section>

    <div id="mail-view" hidden>
      <article class="card">
        <h2 id="subject"></h2>
        <p id="recipients" class="secondary"></p>
        <p id="body" class="message"></p>
        <iframe id="formatted-body" title="Message" sandbox="allow-same-origin" hidden></iframe>
        <ul id="files" class="files"></ul>
        <p class="notice" role="status"></p>
      </article>

      <div id="replies"></div>

      <form id="reply-form" class="card">
        <label for="reply-body">Your reply</label>
        <textarea id="reply-body" rows="5" maxlength="${MAX_BODY_LENGTH}"></textarea>
        <ul id="reply-files" class="files"></ul>
        <input id="file-input" type="file" multiple hidden>
        <p class="notice" role="status"></p>
        <div class="button-row">
          <button id="attach-files" type="button" class="outline">Attach files</button>
          <button id="send-reply">Send securely</button>
        </div>
      </form>

      <section class="card">
        <p id="expiry" class="secondary"></p>
        <p class="notice" role="status"></p>
        <button id="request-extension" type="button" class="outline">Ask for more time</button>
      </section>
    </div>
  </main>
  <footer class="secondary">Sent with Intray</footer>
</body>
</html>`);
