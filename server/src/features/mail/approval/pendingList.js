import sql from 'sql-template-tag';
import { queryPage } from '../../../lib/paging.js';

export const listMailAwaitingApproval = (context, member, page) =>
  queryPage(context, {
    select: sql`
      SELECT m.id, m.sender_id, m.subject, m.to, cardinality(m.to || m.cc || m.bcc) AS recipient_count,
        m.secure, m.scheduled_at, m.has_attachments, m.submitted_at
      FROM mails m WHERE m.approver_id = ${member.id} AND m.state = 'awaitingApproval'`,
    sortKeys: { 'm.submitted_at': 'instant', 'm.id': 'id' },
    page,
  });

export const countMailAwaitingApproval = (context, member) =>
  context.db.queryValue(sql`
    SELECT count(*) FROM mails WHERE approver_id = ${member.id} AND state = 'awaitingApproval'`);
