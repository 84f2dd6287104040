import { runTransaction } from '../../lib/transactions.js';
import { storeReceivedMail } from '../mail/index.js';
import { updateSentMail } from './deliveryReports.js';
import { findMailboxes } from './mailboxes.js';
import { storeOriginal } from './originals.js';
import { parseMessage } from './parsing/parseMessage.js';
import { createWorkerPool } from './parsing/workerPool.js';
import { claimReceipts } from './receipts.js';

/** Returns what the SMTP listener calls. `receiveMessage` resolves once the mail is durable. */
export function createMailReceiver(serverContext) {
  const context = { ...serverContext, workerPool: createWorkerPool(serverContext.log) };
  return {
    findMailboxes: (address) => findMailboxes(context, address),
    receiveMessage: (delivery) => receiveMessage(context, delivery),
    close: context.workerPool.close,
  };
}

// Each company gets a mail and files of its own. If the second company fails, the gateway sends
// the message again, and the first one drops it as a repeat.
async function receiveMessage(context, { envelopeFrom, mailboxes, content }) {
  let original;
  for (const [companyId, memberIds] of groupMemberIdsByCompany(mailboxes)) {
    original = await storeOriginal(context, companyId, original?.openContent() ?? content);
    const message = await parseMessage(context, { companyId, envelopeFrom, original });
    await deliverMessage(context, { companyId, memberIds: [...memberIds], original, message });
  }
}

function groupMemberIdsByCompany(mailboxes) {
  const memberIdsByCompanyId = new Map(mailboxes.map(({ companyId }) => [companyId, new Set()]));
  for (const { companyId, memberId } of mailboxes)
    memberIdsByCompanyId.get(companyId).add(memberId);
  return memberIdsByCompanyId;
}

const deliverMessage = (context, { companyId, memberIds, original, message }) =>
  runTransaction(context, async (tx) => {
    const newMemberIds = await claimReceipts(tx, memberIds, original.fingerprint);
    if (newMemberIds.length === 0) return;
    const recipients = { companyId, memberIds: newMemberIds };
    if (message.deliveryReport) await updateSentMail(tx, recipients, message.deliveryReport);
    await storeReceivedMail(tx, { ...message, ...recipients, originalFileId: original.fileId });
  });
