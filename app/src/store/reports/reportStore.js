import { EXPORT_FILE, EXPORT_SIZE_MESSAGE } from '@intray/rules/reports/exportFile.js';
import { reportsApi } from '../../api/reports';
import { shareRemoteFile } from '../../services/remoteFiles';
import { AppError } from '../../utils/errors';
import { assertOnline } from '../connectionStore';
import { createCachedStore } from '../createCachedStore';
import { createListStore } from '../createListStore';
import { getAccount } from '../sessionStore';

export const reportListStore = createListStore({
  name: 'reports',
  fetchPage: reportsApi.listReports,
  refreshOn: ['report.changed'],
});

export const reportDetailStore = createCachedStore({
  name: 'report',
  load: reportsApi.getReport,
  refreshOn: ['report.changed'],
});

/** By `{type, formId}`: the id of the member's newest such report, or null. */
export const lastReportIdStore = createCachedStore({
  name: 'lastReportId',
  async load(kind) {
    const query = { ...kind, authorId: getAccount().member.id, limit: 1 };
    return (await reportsApi.listReports(query)).items[0]?.id ?? null;
  },
});

export const reportRevisionStore = createCachedStore({
  name: 'reportRevision',
  load: reportsApi.getRevision,
});

export async function commentOnReport(id, comment) {
  await reportsApi.addComment(id, comment);
  await reportDetailStore.refresh(id);
}

const defineReportChange = (sendChange) => async (id, input) => {
  assertOnline();
  reportDetailStore.setData(id, await sendChange(id, input));
};

export const addReportRecipients = defineReportChange(reportsApi.addRecipients);
export const setReportNeedsAnswer = defineReportChange(reportsApi.setNeedsAnswer);
export const withdrawReport = defineReportChange(reportsApi.withdrawReport);

export async function shareReportExport(filter) {
  assertOnline();
  try {
    await shareRemoteFile({ ...EXPORT_FILE, path: '/reports/export', params: filter });
  } catch (error) {
    // A refused download gives its status but not the server's message.
    throw error.status === 413 ? new AppError({ message: EXPORT_SIZE_MESSAGE }) : error;
  }
}
