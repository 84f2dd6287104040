import { applyDeactivation, hasDecided } from '@intray/rules/approvals/flow.js';
import sql from 'sql-template-tag';
import { notifyAuthor } from './notifications.js';
import { APPROVAL_COLUMNS } from './queries.js';
import { saveApproval } from './saveApproval.js';

/** Returns each document that still needs the decision of `member`. A given approval stands. */
export async function returnUndecidedApprovals(tx, member) {
  const pendingApprovals = await tx.db.queryRows(sql`
    SELECT ${APPROVAL_COLUMNS} FROM approval_entries e JOIN approvals a ON a.id = e.approval_id
    WHERE e.member_id = ${member.id} AND e.list_filter IN ('toApprove', 'inProgress')
      AND a.state = 'pending' AND a.line @> ${JSON.stringify([{ memberId: member.id }])}
    ORDER BY a.id FOR UPDATE OF a`);

  for (const pendingApproval of pendingApprovals) {
    if (hasDecided(pendingApproval, member.id)) continue;
    const returnedApproval = applyDeactivation(pendingApproval, member.id, tx.clock.now());
    const approval = await saveApproval(tx, returnedApproval);
    const text = `${member.name} is no longer active. Choose another approver for “${approval.title}”`;
    await notifyAuthor(tx, approval, text);
  }
}
