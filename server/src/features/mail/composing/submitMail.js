import { hashPassword } from '../../../lib/passwords.js';
import { runTransaction } from '../../../lib/transactions.js';
import { getMail } from '../reading/getMail.js';
import { appendHistory } from '../records/history.js';
import { updateMailRow } from '../records/mailRows.js';
import { createMessageId } from '../records/messageIds.js';
import { advanceMail } from '../sending/advanceMail.js';
import { beginDraftEdit } from './beginDraftEdit.js';
import { checkSubmission } from './submitChecks.js';
import { assertSamePassword, preparePassword } from './submitPassword.js';
import { writeDraft } from './writeDraft.js';

/** Submits the outside copy of the record `sourceId` of another feature, and returns its id. */
export async function submitGeneratedMail(tx, sender, { options, attachmentIds = [], ...fields }) {
  const mail = await submitMail(tx, sender, {
    ...options,
    ...fields,
    attachmentIds,
    cc: [],
    bcc: [],
  });
  return mail.id;
}

/** Freezes `input`, a `mailSubmitSchema` value, and starts it towards release. Returns the Mail. */
export async function submitMail(context, sender, input) {
  const password = input.secure === false ? null : input.password;
  // Hashing is slow, so it comes before the transaction takes a connection.
  const passwordHash = password ? await hashPassword(password) : null;

  return runTransaction(context, async (tx) => {
    const edit = await beginDraftEdit(tx, sender, 'submit', input);
    if (!edit.isRepeat) await submitEdit(tx, sender, edit, { ...input, passwordHash });
    else if (password) await assertSamePassword(tx, edit.storedMail, password);
    return getMail(tx, sender, edit.id);
  });
}

async function submitEdit(tx, sender, edit, input) {
  const { mail: draft, parent } = await writeDraft(tx, sender, edit, input);
  const recipients = await checkSubmission(tx, draft);
  const mail = await updateMailRow(tx, draft, {
    passwordId: draft.secure ? await preparePassword(tx, draft, parent, input.passwordHash) : null,
    names: collectDisplayNames(draft, recipients, parent),
    // Fixed here, so that a copy which SMTP delivers twice can be recognized as a duplicate.
    messageId: createMessageId(sender.email),
    submittedAt: tx.clock.now(),
    rejectionComment: null,
    returnReason: null,
    history: appendHistory(tx, draft, { type: 'submitted', actorId: sender.id }),
  });
  await advanceMail(tx, mail, input.holdSeconds ?? 0);
}

// Every reader gets these names, so they cover To and Cc only.
function collectDisplayNames(mail, recipients, parent) {
  const knownNames = new Map([
    ...Object.entries(parent?.names ?? {}),
    ...recipients.filter(({ name }) => name).map(({ address, name }) => [address, name]),
  ]);
  const namedAddresses = [...mail.to, ...mail.cc].filter((address) => knownNames.has(address));
  return Object.fromEntries(namedAddresses.map((address) => [address, knownNames.get(address)]));
}
