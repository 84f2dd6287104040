import sql from 'sql-template-tag';

/**
 * Returns `{loginKey, memberId, passwordHash, codeHash}`. For an unknown or deactivated login only
 * `loginKey` is set, so that lockouts and rate limits treat it like a known one.
 */
export async function findLogin(context, { companyCode, userId }) {
  // Always one row. PostgreSQL folds the case of an unknown login as it does for a known one.
  const { foldedLogin, ...login } = await context.db.queryRow(sql`
    SELECT m.id AS member_id, m.password_hash, p.code_hash,
      ARRAY[input.code, input.user_id] AS folded_login
    FROM (SELECT lower(${companyCode}) AS code, lower(${userId}) AS user_id) input
    LEFT JOIN companies c ON lower(c.code) = input.code
    LEFT JOIN members m ON m.company_id = c.id AND lower(m.user_id) = input.user_id AND m.active
    LEFT JOIN password_codes p ON p.member_id = m.id AND p.expires_at > ${context.clock.now()}`);
  return { ...login, loginKey: login.memberId ?? JSON.stringify(foldedLogin) };
}
