import { reportFormsApi } from '../../api/reportForms';
import { assertOnline } from '../connectionStore';
import { createCachedStore } from '../createCachedStore';

export const reportFormStore = createCachedStore({
  name: 'reportForms',
  load: async () => (await reportFormsApi.listForms()).items,
  refreshOn: ['reportForm.changed'],
});

export async function saveReportForm(form) {
  assertOnline();
  await (form.version ? reportFormsApi.updateForm(form) : reportFormsApi.createForm(form));
  await reportFormStore.refresh();
}

export async function retireReportForm(id) {
  assertOnline();
  await reportFormsApi.retireForm(id);
  await reportFormStore.refresh();
}
