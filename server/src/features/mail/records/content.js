import { splitQuotedHistory } from '@intray/rules/mail/quoting.js';
import { isReleased } from '@intray/rules/mail/states.js';
import { createExcerpt, sliceText } from '@intray/rules/text.js';
import sql from 'sql-template-tag';

const PREVIEW_SOURCE_LENGTH = 2000;

/** Stores `{body, html}`, sealed unless `mail` is both released and not secure. */
export function writeMailContent(tx, mail, { body, html }) {
  const row =
    isReleased(mail) && !mail.secure
      ? { body, html, sealedContent: null }
      : { body: null, html: null, sealedContent: tx.keys.sealValue({ body, html }) };
  return tx.db.execute(sql`
    INSERT INTO mail_contents (mail_id, body, html, sealed_content)
    VALUES (${mail.id}, ${row.body}, ${row.html}, ${row.sealedContent})
    ON CONFLICT (mail_id) DO UPDATE
    SET body = excluded.body, html = excluded.html, sealed_content = excluded.sealed_content`);
}

/** Returns `{body, html}`, without an access check. */
export async function readMailContent(context, mailId) {
  const contentRow = await context.db.queryRow(sql`
    SELECT body, html, sealed_content FROM mail_contents WHERE mail_id = ${mailId}`);
  return decodeMailContent(context, contentRow);
}

export const decodeMailContent = (context, { body, html, sealedContent }) =>
  sealedContent ? context.keys.unsealValue(sealedContent) : { body, html };

export const createPreview = (body) =>
  createExcerpt(splitQuotedHistory(sliceText(body.trimStart(), PREVIEW_SOURCE_LENGTH)).text);
