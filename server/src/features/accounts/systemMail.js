/** Sends plain text from Intray itself through the relay. Rejects if the relay refuses it. */
export const sendSystemMail = (context, company, { to, subject, text }) =>
  context.mailer.sendMessage({
    from: { name: `Intray at ${company.name}`, address: `no-reply@${company.domains[0]}` },
    to: { name: '', address: to },
    subject,
    text,
    headers: { 'Auto-Submitted': 'auto-generated' },
  });
