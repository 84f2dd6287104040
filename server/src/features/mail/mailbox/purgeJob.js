import sql from 'sql-template-tag';
import { deleteScope } from '../../../common/deleteScope.js';
import { runTransaction } from '../../../lib/transactions.js';
import { lockMailRow } from '../records/mailRows.js';

const BATCH_SIZE = 200;

/** Erases mail that is in no mailbox, once no outside recipient can still need it. */
export const purgeJob = {
  name: 'mail.purge',
  run: (context, mailId) => runTransaction(context, (tx) => purgeMail(tx, mailId)),
  findDueIds: (context) =>
    context.db.queryValues(sql`
      SELECT mail_id FROM mail_purge_candidates c WHERE ${buildDueCondition(context)}
      LIMIT ${BATCH_SIZE}`),
};

async function purgeMail(tx, mailId) {
  const mail = await lockMailRow(tx, mailId);
  const dueCount = await tx.db.execute(sql`
    DELETE FROM mail_purge_candidates c WHERE c.mail_id = ${mailId} AND ${buildDueCondition(tx)}`);
  if (dueCount === 0) return;

  const deletedCount = await tx.db.execute(sql`
    DELETE FROM mails m WHERE m.id = ${mailId} AND m.source_id IS NULL
      AND NOT EXISTS (SELECT FROM mail_entries WHERE mail_id = m.id)`);
  if (deletedCount === 0) return;
  await deleteScope(tx, mailId);
  await tx.db.execute(sql`
    DELETE FROM mail_passwords p WHERE p.id IN (${mailId}, ${mail.passwordId})
      AND NOT EXISTS (SELECT FROM mails WHERE password_id = p.id)`);
}

const buildDueCondition = (context) => sql`
  NOT EXISTS (SELECT FROM mail_deliveries d
    WHERE d.mail_id = c.mail_id AND (d.state = 'waiting' OR d.expires_at > ${context.clock.now()}))`;
