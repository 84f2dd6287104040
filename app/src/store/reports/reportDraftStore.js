import { reportsApi } from '../../api/reports';
import { defineDraftKind } from '../../services/drafts/draftKinds';
import { useDrafts } from '../../services/drafts/draftStore';
import { defineQueuedAction } from '../../services/sendQueue';
import { uploadAttachments } from '../../services/uploads';
import { ignoreNotFound } from '../../utils/errors';
import { toReportInput } from '../../utils/reportComposerValues';
import { createListStore } from '../createListStore';
import { lastReportIdStore, reportDetailStore } from './reportStore';

export const reportDrafts = defineDraftKind({
  kind: 'report',
  screen: 'ReportCompose',
  getTitle: (values) => values.title,
  secretFields: ['password'],
  saveRemote: async (draft) =>
    reportsApi.saveDraft(draft.id, await createRequest(draft, draft.values)),
  loadRemote: reportsApi.getDraft,
});

export const reportDraftListStore = createListStore({
  name: 'reportDrafts',
  fetchPage: reportsApi.listDrafts,
  refreshOn: ['reportDraft.changed'],
});

/** Returns the report drafts on this device, newest first. */
export const useReportDrafts = () => useDrafts((draft) => draft.kind === reportDrafts.kind);

const queueDraftDeletion = defineQueuedAction('report.deleteDraft', {
  send: ({ id }) => reportsApi.deleteDraft(id).catch(ignoreNotFound),
});

/** Files the composer's `values`, as a revision if they name a report. Resolves to the report. */
export async function submitReport(draft, values) {
  const request = await createRequest(draft, values);
  if (!values.hasOutsideCopy) Object.assign(request, { externalEmails: [], mailOptions: null });
  const report = values.reportId
    ? await reportsApi.reviseReport(values.reportId, request)
    : await reportsApi.fileReport(request);
  reportDetailStore.setData(report.id, report);
  // For "Start from my last report" without a connection.
  if (!values.reportId)
    lastReportIdStore.setData({ type: values.type, formId: values.form?.id }, report.id);
  removeFromDraftList(draft.id);
  return report;
}

export async function discardReportDraft(id) {
  await reportDrafts.discardDraft(id);
  removeFromDraftList(id);
  await queueDraftDeletion({ id });
}

const createRequest = async ({ id, version, editorId, updatedAt }, values) => ({
  ...toReportInput(values),
  attachmentIds: await uploadAttachments(values.attachments),
  id,
  version,
  editorId,
  editedAt: updatedAt,
});

const removeFromDraftList = (id) =>
  reportDraftListStore.updateItems((drafts) => drafts.filter((draft) => draft.id !== id));
