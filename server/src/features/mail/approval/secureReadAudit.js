import sql from 'sql-template-tag';
import { recordAuditEntry } from '../../../common/audit.js';

const AUDIT_ACTION = 'mail.readForApproval';

/** Records, once per submission, that `approver` read the secure `mail` without its password. */
export async function auditSecureRead(context, approver, mail) {
  const existingEntry = await context.db.queryRow(sql`
    SELECT id FROM audit_entries
    WHERE subject_id = ${mail.id} AND actor_id = ${approver.id} AND action = ${AUDIT_ACTION}
      AND created_at >= ${mail.submittedAt}`);
  if (existingEntry) return;
  await recordAuditEntry(context, approver, {
    action: AUDIT_ACTION,
    subjectId: mail.id,
    text: `Read a secure mail from ${mail.fromName} as its approver`,
  });
}
