import sql from 'sql-template-tag';

/**
 * Appends to the company's audit log. Administrators read `text`, a sentence without the actor's
 * name, so it must hold no content: no subject, title or comment.
 */
export const recordAuditEntry = (tx, actor, { action, subjectId, text }) =>
  recordAuditEntries(tx, actor, [{ action, subjectId, text }]);

export const recordAuditEntries = (tx, actor, entries) =>
  tx.db.execute(sql`
    INSERT INTO audit_entries (id, company_id, actor_id, action, subject_id, text, created_at)
    SELECT gen_random_uuid(), ${actor.companyId}, ${actor.id}, action, "subjectId", text,
      ${tx.clock.now()}
    FROM json_to_recordset(${JSON.stringify(entries)})
      AS entry (action text, "subjectId" uuid, text text)`);
