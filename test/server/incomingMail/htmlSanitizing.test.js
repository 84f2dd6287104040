import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createInbox, readMailFixture } from '../../support/incomingMail.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
const { receiveRaw, receiveComposed } = await createInbox(server, await server.createCompany());
after(server.close);

const receiveHtml = async (html, subject = 'Re: Order') =>
  (await receiveComposed({ html, subject })).html;

const ACTIVE_CONTENT = {
  'a script': '<script>forbidden()</script>',
  'an event handler': '<img src="x" onerror="forbidden()">',
  'a javascript: link': '<a href=" java\tscript:forbidden()">link</a>',
  'a relative link': '<a href="/forbidden">link</a>',
  'a frame': '<iframe src="https://forbidden.example"></iframe>',
  'a form': '<form action="https://forbidden.example"><input name="forbidden"></form>',
  'a redirect': '<meta http-equiv="refresh" content="0;url=https://forbidden.example">',
  'an SVG image': '<svg><image href="https://forbidden.example/a.png"/></svg>',
  'a srcset': '<img srcset="https://forbidden.example/a.png 2x">',
  'a table background': '<table background="https://forbidden.example/a.png"></table>',
  'a CSS import': '<style>@import "https://forbidden.example/a.css";</style>',
  'a web font': '<style>@font-face{font-family:a;src:url(https://forbidden.example)}</style>',
  'an escaped CSS url()': '<p style="background:\\75rl(https://forbidden.example)">a</p>',
  'a CSS image-set()': `<p style="background:image-set('https://forbidden.example' 1x)">a</p>`,
  'a forged viewer attribute': '<img data-file-id="forbidden">',
};

for (const [name, html] of Object.entries(ACTIVE_CONTENT)) {
  test(`${name} is removed`, async () => {
    const sanitizedHtml = await receiveHtml(`<p>Hello</p>${html}`);
    assert.match(sanitizedHtml, /<p>Hello<\/p>/);
    assert.doesNotMatch(sanitizedHtml, /forbidden/);
  });
}

test('a style keeps its colors, and loses its position and viewport height', async () => {
  const html = await receiveHtml('<p style="position:fixed;color:red;height:100vh">Hello</p>');
  assert.equal(html, '<div><p style="color:red">Hello</p></div>');
});

test('a style sheet keeps its rules for narrow screens', async () => {
  const style = '<style>@media (max-width:480px){.column{width:100%!important}}</style>';
  assert.ok((await receiveHtml(`<head>${style}</head><p>Hello</p>`)).startsWith(style));
});

test('a remote image keeps its address, but not as a source', async () => {
  const mail = await receiveComposed({ html: '<img src="http://cafe.example/logo.png">' });
  assert.equal(mail.html, '<div><img data-remote-url="https://cafe.example/logo.png"></div>');
  assert.equal(mail.hasRemoteImages, true);
});

test('an inline image refers to its file', async () => {
  const mail = await receiveRaw(readMailFixture('cid-image-no-disposition.eml'));
  assert.ok(mail.html.includes(`data-file-id="${mail.attachments[0].id}"`));
});

test('an image pasted as a data: URL becomes an inline file', async () => {
  const mail = await receiveComposed({ html: '<img src="data:image/png;base64,AAAA">' });
  assert.equal(mail.html, `<div><img data-file-id="${mail.attachments[0].id}"></div>`);
});

test('an inline photo that the HTML never shows is an ordinary file', async () => {
  const mail = await receiveRaw(readMailFixture('inline-photo-not-referenced.eml'));
  assert.equal(mail.attachments[0].contentId, undefined);
});

const HISTORY_BY_CLIENT = {
  Gmail:
    '<div class="gmail_quote"><div class="gmail_attr">Old</div><blockquote class="gmail_quote">text</blockquote></div>',
  'Apple Mail': '<blockquote type="cite">Old text</blockquote>',
  'Outlook on the web': '<div id="divRplyFwdMsg"><b>From:</b> Old</div><p>text</p>',
  'Korean Outlook':
    '<div style="border:none;border-top:solid #e1e1e1 1pt"><b>보낸 사람<span>:</span></b> Old</div>',
  Naver: '<br>-----Original Message-----<br>Old text',
};

for (const [client, history] of Object.entries(HISTORY_BY_CLIENT)) {
  test(`the quoted history of ${client} is marked`, async () => {
    assert.match(await receiveHtml(`<p>New</p>${history}`), /^<div><p>New<\/p>.*data-quoted.*Old/);
  });
}

test('a quote that is answered below is not marked', async () => {
  const html = await receiveHtml('Hi<blockquote type="cite">How many?</blockquote>Ten');
  assert.doesNotMatch(html, /data-quoted/);
});

test('a forwarded message is not marked', async () => {
  const html = await receiveHtml(`See this${HISTORY_BY_CLIENT['Apple Mail']}`, 'Fwd: Order');
  assert.doesNotMatch(html, /data-quoted/);
});
