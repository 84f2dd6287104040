import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import { SECURE_PAGE_HTML } from './pageMarkup.js';

const ASSETS_DIRECTORY = join(import.meta.dirname, 'assets');
const MIME_TYPES = { '.css': 'text/css', '.js': 'text/javascript', '.svg': 'image/svg+xml' };

// Inline styles are for the sandboxed frame that shows a report's layout, which inherits this policy.
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const defineStaticRoute = (url, summary, mime, content) => ({
  method: 'GET',
  url,
  summary,
  access: 'public',
  handle: ({ reply }) =>
    reply
      .type(`${mime}; charset=utf-8`)
      .header('content-security-policy', CONTENT_SECURITY_POLICY)
      .send(content),
});

/** The page on which an outside recipient opens secure mail. It calls the mail feature's /secure routes. */
export const securePageFeature = {
  routes: [
    defineStaticRoute('/secure', 'The page of a secure link', 'text/html', SECURE_PAGE_HTML),
    ...readdirSync(ASSETS_DIRECTORY).map((name) =>
      defineStaticRoute(
        `/secure/assets/${name}`,
        'A static file of the secure page',
        MIME_TYPES[extname(name)],
        readFileSync(join(ASSETS_DIRECTORY, name)),
      ),
    ),
  ],
};
