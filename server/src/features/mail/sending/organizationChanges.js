import { findPolicyViolation } from '@intray/rules/mail/policy.js';
import sql from 'sql-template-tag';
import { MAIL_COLUMNS } from '../records/mailRows.js';
import { RETURN_REASONS, returnToDrafts } from './returnToDrafts.js';

// Release checks again in any case. These hooks tell senders now, while they can still react.

export async function returnMailOfDeactivatedMember(tx, member) {
  for (const mail of await lockPendingMail(tx, member.companyId)) {
    if (mail.senderId === member.id) {
      await returnToDrafts(tx, mail, RETURN_REASONS.senderDeactivated);
    } else if (mail.approverId === member.id && mail.state === 'awaitingApproval') {
      await returnToDrafts(tx, mail, RETURN_REASONS.approverDeactivated);
    }
  }
}

export async function returnMailViolatingPolicy(tx, company) {
  for (const mail of await lockPendingMail(tx, company.id)) {
    const violation = findPolicyViolation(company, mail);
    if (violation) await returnToDrafts(tx, mail, violation.message);
  }
}

const lockPendingMail = (tx, companyId) =>
  tx.db.queryRows(sql`
    SELECT ${MAIL_COLUMNS} FROM mails m
    WHERE m.company_id = ${companyId} AND m.state IN ('awaitingApproval', 'scheduled')
    ORDER BY m.id FOR NO KEY UPDATE`);
