import { writeSenderEntry } from '../mailbox/entries.js';
import { getMail } from '../reading/getMail.js';
import { publishMailChange } from '../records/events.js';
import { beginDraftEdit } from './beginDraftEdit.js';
import { writeDraft } from './writeDraft.js';

export async function saveDraft(tx, sender, mailId, input) {
  const edit = await beginDraftEdit(tx, sender, 'save', { ...input, id: mailId });
  if (!edit.isRepeat) {
    const { mail } = await writeDraft(tx, sender, edit, input);
    await writeSenderEntry(tx, mail);
    await publishMailChange(tx, mail);
  }
  return getMail(tx, sender, mailId);
}
