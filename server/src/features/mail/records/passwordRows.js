import sql from 'sql-template-tag';

export const findPasswordRow = (context, passwordId) =>
  context.db.queryRow(sql`
    SELECT id, owner_id, password_hash, hint FROM mail_passwords WHERE id = ${passwordId}`);

export const writePasswordRow = (tx, { id, ownerId, passwordHash, hint }) =>
  tx.db.execute(sql`
    INSERT INTO mail_passwords (id, owner_id, password_hash, hint)
    VALUES (${id}, ${ownerId}, ${passwordHash}, ${hint})
    ON CONFLICT (id) DO UPDATE SET password_hash = excluded.password_hash, hint = excluded.hint`);
