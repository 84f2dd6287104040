import { randomUUID } from 'expo-crypto';
import {
  createBlankReportValues,
  createReportCopyValues,
  createReportDraftValues,
  createReportEditValues,
  toFormSnapshot,
} from '../../utils/reportComposerValues';
import { getDirectory } from '../directoryStore';
import { getCompanyToday } from '../sessionStore';
import { reportDrafts } from './reportDraftStore';
import { reportFormStore } from './reportFormStore';
import { lastReportIdStore, reportDetailStore } from './reportStore';
import { reportOverviewStore } from './reportTeamStore';

/** Resolves to the `{id, values, version}` that the composer opens with for its route `params`. */
export async function loadReportComposerState(params) {
  if (params.id) return loadDraft(params.id);
  const reportDate = params.reportDate ?? getCompanyToday();
  return { id: randomUUID(), values: await loadNewValues({ ...params, reportDate }) };
}

/** Resolves to the id of the member's newest report of this type and form, if there is one. */
export async function findLastReportId({ type, form }) {
  const kind = { type, formId: form?.id };
  await lastReportIdStore.refresh(kind);
  return lastReportIdStore.loadData(kind);
}

async function loadDraft(id) {
  const { localDraft, serverCopy } = await reportDrafts.loadDraft(id);
  if (localDraft) return localDraft;
  return { id, version: serverCopy.version, values: createReportDraftValues(serverCopy) };
}

async function loadNewValues({ editedReportId, copiedReportId, reportDate, ...params }) {
  if (editedReportId)
    return createReportEditValues(await reportDetailStore.loadData(editedReportId));
  if (!copiedReportId) return loadDefaultValues({ ...params, reportDate });
  const report = await reportDetailStore.loadData(copiedReportId);
  const internalRecipientIds = report.internalRecipientIds.filter(
    (id) => getDirectory().getMember(id).active,
  );
  const form = await loadForm(report.formId);
  return createReportCopyValues(report, {
    form: toFormSnapshot(form),
    reportDate,
    internalRecipientIds,
  });
}

async function loadDefaultValues({ type = 'daily', formId, reportDate }) {
  const overview = type === 'daily' ? await loadOverview() : undefined;
  const openDuty = overview?.duties.find((duty) => !duty.reportId);
  const form = await loadForm(formId ?? openDuty?.formId ?? overview?.usualFormId);
  return createBlankReportValues({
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

async function loadOverview() {
  if (!reportOverviewStore.getData()) await reportOverviewStore.refresh();
  return reportOverviewStore.getData();
}
