import { normalizeAddress } from '@intray/rules/addresses.js';
import { MAX_ADDRESS_LENGTH, MAX_RECIPIENT_COUNT, MAX_TITLE_LENGTH } from '@intray/rules/limits.js';
import { MAX_SUBJECT_LENGTH } from '@intray/rules/mail/limits.js';
import { sliceText } from '@intray/rules/text.js';
import { claimRecordId } from '../../../common/recordIds.js';
import { limitReferences, normalizeMessageId } from '../records/messageIds.js';
import { insertExternalMail } from './insertExternalMail.js';
import { findConversationId } from './threading.js';

/** Stores a parsed `message` that came by SMTP for its `memberIds`. Returns `{id, conversationId}`. */
export async function storeReceivedMail(tx, message) {
  const { companyId, memberIds, inReplyTo, references = [], files = [] } = message;
  const { id } = await claimRecordId(tx, { id: null, companyId }, 'mail');
  const threadFields = {
    companyId,
    subject: sliceText(message.subject ?? '', MAX_SUBJECT_LENGTH),
    messageId: normalizeMessageId(message.messageId),
    referenceIds: limitReferences([...references, inReplyTo].map(normalizeMessageId)),
  };
  const conversationId = (await findConversationId(tx, threadFields)) ?? id;

  await insertExternalMail(tx, {
    fields: {
      id,
      conversationId,
      ...threadFields,
      ...getAddressFields(message),
      sentAt: message.date ?? tx.clock.now(),
      hasRemoteImages: message.hasRemoteImages ?? false,
      originalFileId: message.originalFileId ?? null,
    },
    content: { body: message.text ?? '', html: message.html ?? null },
    files,
    memberIds,
  });
  return { id, conversationId };
}

function getAddressFields(message) {
  const from = normalizePerson(message.from);
  const [to, cc, replyTo] = [message.to, message.cc, message.replyTo].map(normalizePeople);
  const namedPeople = [...to, ...cc, ...replyTo, from].filter(({ name }) => name);
  const getAddresses = (people) => people.map((person) => person.address);
  return {
    fromName: from.name,
    fromAddress: from.address,
    to: getAddresses(to),
    cc: getAddresses(cc),
    replyTo: getAddresses(replyTo),
    names: Object.fromEntries(namedPeople.map(({ address, name }) => [address, name])),
  };
}

const normalizePeople = (people = []) =>
  people
    .slice(0, MAX_RECIPIENT_COUNT)
    .map(normalizePerson)
    .filter(({ address }) => address.includes('@'));

const normalizePerson = ({ name = '', address = '' }) => ({
  name: sliceText(name, MAX_TITLE_LENGTH),
  address: normalizeAddress(address) ?? sliceText(address, MAX_ADDRESS_LENGTH),
});
