import { ERROR_CODES } from '@intray/rules/errorCodes.js';
import { REPORT_ERROR_CODES } from '@intray/rules/reports/errorCodes.js';
import { createComposerSchema } from '@intray/rules/reports/schemas.js';
import { yup } from '@intray/rules/schemas.js';
import { useNavigation } from '@react-navigation/native';
import { goBackIfFocused, openScreen } from '../../services/navigation';
import { showToast, showWarningToast } from '../../services/toasts';
import { requestConfirmation } from '../../store/confirmationStore';
import { reportDrafts, submitReport } from '../../store/reports/reportDraftStore';
import { MAIL_OPTION_NAMES } from '../../utils/mailFormValues';
import { useAppForm, useSubmit } from '../useAppForm';
import { useDraft } from '../useDraft';

const composerSchema = yup.lazy((values) => createComposerSchema(values, () => new Date()));

const FIELD_NAMES_BY_PATH = Object.fromEntries(
  MAIL_OPTION_NAMES.map((name) => [`mailOptions.${name}`, name]),
);

const REVISION_OFFER = {
  title: 'Save as a revision?',
  outcome: 'This text becomes its newest version, and the earlier one stays under History.',
  confirmLabel: 'Save revision',
};

const OFFERS_BY_ERROR_CODE = {
  [REPORT_ERROR_CODES.dailyExists]: REVISION_OFFER,
  [REPORT_ERROR_CODES.reportEdited]: REVISION_OFFER,
  [REPORT_ERROR_CODES.reportWithdrawn]: {
    title: 'File as a new report?',
    outcome: 'This text can be filed as a new one.',
    confirmLabel: 'File as new',
  },
};

/** The form, draft and submit of the composer. It takes a result of `loadReportComposerState`. */
export function useReportComposer({ id, values: initialValues, version }) {
  const navigation = useNavigation();
  const form = useAppForm(composerSchema, initialValues);
  const { submitDraft, hasConflict } = useDraft(reportDrafts, id, form, version);
  const [submit, isSubmitting] = useSubmit(form, submitValues, FIELD_NAMES_BY_PATH);

  async function submitValues(values) {
    const hasAudience =
      values.reportId || values.internalRecipientIds.length > 0 || values.hasOutsideCopy;
    if (!hasAudience && !(await confirmNoReaders())) return;
    try {
      const { isSent, result } = await submitDraft((draft) => submitReport(draft, values));
      goBackIfFocused(navigation);
      if (isSent) showFiledToast(result);
      else showWarningToast('Not sent. It is kept as a draft: send it when you are back online.');
    } catch (error) {
      await handleRefusal(error, values);
    }
  }

  async function handleRefusal(error, values) {
    if (error.code === ERROR_CODES.versionConflict) {
      showWarningToast(`${error.message}. Your text is kept here as a new draft.`);
      return forkDraft();
    }
    const offer = OFFERS_BY_ERROR_CODE[error.code];
    const isDateTaken = values.reportId && error.code === REPORT_ERROR_CODES.dailyExists;
    if (!offer || isDateTaken) throw error;
    const isAccepted = await requestConfirmation({
      ...offer,
      message: `${error.message}. ${offer.outcome}`,
      cancelLabel: 'Keep editing',
      icon: 'history',
      tone: 'action',
    });
    if (!isAccepted) return;
    const { reportId = null, reportVersion = null } = error.details ?? {};
    form.setValue('reportId', reportId);
    form.setValue('reportVersion', reportVersion);
    await submitValues({ ...values, reportId, reportVersion });
  }

  function forkDraft() {
    navigation.replace('ReportCompose', { id: reportDrafts.forkDraft(id, form.getValues()) });
  }

  return { form, submit, isSubmitting, hasConflict, forkDraft };
}

const confirmNoReaders = () =>
  requestConfirmation({
    title: 'File without readers?',
    message: 'Only you will see this report. You can add readers later.',
    confirmLabel: 'File anyway',
    cancelLabel: 'Keep editing',
    icon: 'account-question-outline',
    tone: 'warning',
  });

function showFiledToast({ id, version }) {
  const action = { label: 'Open', onPress: () => openScreen('Report', { id }) };
  showToast(version > 1 ? 'Report updated' : 'Report filed', { action });
}
