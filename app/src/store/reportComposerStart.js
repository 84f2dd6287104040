import { getZonedDate } from '@intray/rules/dates.js';
import { randomUUID } from 'expo-crypto';
import { reportsApi } from '../api/reports';
import { isRetryableError } from '../utils/errors';
import {
  createBlankValues,
  createCopyValues,
  createEditValues,
  fromServerDraft,
  toFormSnapshot,
} from '../utils/reportComposerValues';
import { assertOnline } from './connectionStore';
import { getDirectory } from './directoryStore';
import { reportDrafts } from './reportDraftStore';
import { reportFormStore } from './reportFormStore';
import { reportDetailStore } from './reportStore';
import { reportOverviewStore } from './reportTeamStore';
import { getAccount } from './sessionStore';

/** Resolves to the `{id, values, version}` that the composer opens with for its route `params`. */
export async function loadComposerStart(params) {
  if (params.id) return loadDraft(params.id);
  const reportDate = params.reportDate ?? getZonedDate(new Date(), getAccount().company.timeZone);
  return { id: randomUUID(), values: await loadNewValues({ ...params, reportDate }) };
}

/** Resolves to the id of the member's newest report of this type and form, if there is one. */
export async function findLastReportId({ type, form }) {
  assertOnline();
  const query = { authorId: getAccount().member.id, type, formId: form?.id, limit: 1 };
  return (await reportsApi.listReports(query)).items[0]?.id;
}

async function loadDraft(id) {
  const localDraft = reportDrafts.getDraft(id);
  if (localDraft && !localDraft.isSynced) return localDraft;
  try {
    assertOnline();
    const serverDraft = await reportsApi.getDraft(id);
    if (serverDraft.version === localDraft?.version) return localDraft;
    await reportDrafts.discardDraft(id);
    return { id, version: serverDraft.version, values: fromServerDraft(serverDraft) };
  } catch (error) {
    if (localDraft && isRetryableError(error)) return localDraft;
    if (error.status === 404) await reportDrafts.discardDraft(id);
    throw error;
  }
}

async function loadNewValues({ editedReportId, copiedReportId, reportDate, ...params }) {
  if (editedReportId) return createEditValues(await loadReport(editedReportId));
  if (!copiedReportId) return loadDefaultValues({ ...params, reportDate });
  const report = await loadReport(copiedReportId);
  const internalRecipientIds = report.internalRecipientIds.filter(
    (id) => getDirectory().getMember(id).active,
  );
  const form = await loadForm(report.formId);
  return createCopyValues(report, { form: toFormSnapshot(form), reportDate, internalRecipientIds });
}

async function loadDefaultValues({ type = 'daily', formId, reportDate }) {
  const overview = type === 'daily' ? await loadData(reportOverviewStore) : undefined;
  const openDuty = overview?.duties.find((duty) => !duty.reportId);
  const form = await loadForm(formId ?? openDuty?.formId ?? overview?.usualFormId);
  return createBlankValues({
    type: form?.type ?? type,
    form: form?.isRetired ? null : toFormSnapshot(form),
    reportDate,
    internalRecipientIds: overview?.usualReaderIds ?? [],
  });
}

async function loadForm(formId) {
  const findForm = () => reportFormStore.getData()?.find(({ id }) => id === formId);
  if (formId && !findForm()) await reportFormStore.refresh();
  return findForm();
}

async function loadData(store) {
  if (!store.getData()) await store.refresh();
  return store.getData();
}

const loadReport = async (id) => reportDetailStore.getData(id) ?? reportsApi.getReport(id);
