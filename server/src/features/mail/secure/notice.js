import { markup } from '@intray/rules/html.js';
import { formatCount } from '@intray/rules/text.js';
import { getCompany } from '../../../common/companies.js';
import { buildCommonFields } from '../delivery/ordinaryMessage.js';
import { createLinkToken } from './links.js';

/** Sends the one recipient in `deliveries` a link to `mail`, and nothing of its subject or content. */
export async function sendSecureNotice(context, { mail, deliveries, signal }) {
  const [delivery] = deliveries;
  const company = await getCompany(context, mail.companyId);
  const token = await createLinkToken(context, mail, delivery);
  const notice = {
    headline: `${mail.fromName} of ${company.name} sent you a secure mail`,
    instructions: `To open it you need a password, which ${mail.fromName} gives you separately.`,
    url: `${context.settings.publicUrl}/secure#${token}`,
    footnote: `This link is yours alone and works for ${formatCount(mail.linkDays, 'day')}. To answer securely, reply on that page.`,
  };
  return context.mailer.sendMessage({
    ...buildCommonFields(mail, deliveries),
    to: delivery.address,
    subject: notice.headline,
    text: [`${notice.headline}.`, notice.instructions, notice.url, notice.footnote].join('\n\n'),
    html: String(renderNotice(notice)),
    signal,
  });
}

const renderNotice = ({ headline, instructions, url, footnote }) => markup`<!doctype html>
<html lang="en">
<head><meta name="viewport" content="width=device-width, initial-scale=1"></head>
<body style="margin:0;padding:16px;background:#f9fafb;color:#1f2937;font:16px/1.5 'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<div style="max-width:480px;margin:0 auto;padding:24px;background:#fff;border:1px solid #e5e7eb;border-top:4px solid #4f46e5;border-radius:16px">
<h1 style="margin:0 0 12px;font-size:20px;line-height:1.3">${headline}</h1>
<p style="margin:0 0 24px">${instructions}</p>
<a href="${url}" style="display:inline-block;padding:12px 24px;border-radius:12px;background:#2563eb;color:#fff;font-weight:600;text-decoration:none">Open secure mail</a>
<p style="margin:24px 0 0;color:#4b5563;font-size:14px">${footnote}</p>
</div>
</body>
</html>`;
