import { AppError, isRetryableError } from '../../utils/errors';
import {
  createMailDraftValues,
  createNewMailValues,
  createMailResponseValues,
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
  const hasLocalChanges = mailDrafts.getDraft(id)?.isSynced === false;
  const serverCopy = hasLocalChanges ? undefined : await loadServerCopy(id);
  const localDraft = mailDrafts.getDraft(id);
  if (localDraft) return { values: { ...localDraft.values, password: '' }, serverCopy };
  if (!serverCopy) throw new AppError({ status: 404, message: 'This draft has been deleted' });
  return { values: createMailDraftValues(serverCopy), serverCopy };
}

async function loadServerCopy(id) {
  try {
    return await mailDrafts.fetchServerCopy(id);
  } catch (error) {
    if (isRetryableError(error) && mailDrafts.getDraft(id)) return undefined;
    throw error;
  }
}
