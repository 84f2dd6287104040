import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';

/**
 * Appends to the company's audit log. Administrators read `text`, a sentence without the actor's
 * name, so it must hold no content: no subject, title or comment.
 */
export const recordAuditEntry = (tx, actor, { action, subjectId = null, text }) =>
  tx.db.execute(sql`
    INSERT INTO audit_entries (id, company_id, actor_id, action, subject_id, text, created_at)
    VALUES (${randomUUID()}, ${actor.companyId}, ${actor.id}, ${action}, ${subjectId}, ${text},
      ${tx.clock.now()})`);
