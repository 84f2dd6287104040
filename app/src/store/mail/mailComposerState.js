import {
  createMailDraftValues,
  createMailResponseValues,
  createNewMailValues,
} from '../../utils/mailFormValues';
import { getAccount } from '../sessionStore';
import { mailDrafts } from './mailDraftStore';
import { mailStore, signatureStore } from './mailStore';

/** Resolves to `{values, serverCopy}`: what the composer starts from, given its route's params. */
export async function loadMailComposerState({ id, sourceId, mode, to }) {
  if (id) return loadDraft(id);
  // Offline and never fetched, a mail is written without the signature.
  const { signature } = await signatureStore.loadData().catch(() => ({}));
  const values = createNewMailValues({ to, signature });
  if (!sourceId) return { values };
  const source = await mailStore.loadData(sourceId);
  return { values: { ...values, ...createMailResponseValues(source, mode, getAccount().member) } };
}

async function loadDraft(id) {
  const { localDraft, serverCopy } = await mailDrafts.loadDraft(id);
  if (localDraft) return { values: { ...localDraft.values, password: '' }, serverCopy };
  return { values: createMailDraftValues(serverCopy), serverCopy };
}
