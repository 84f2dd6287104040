import { SECOND_MS } from '@intray/rules/limits.js';
import { UNDO_SEND_SECONDS } from '@intray/rules/mail/limits.js';
import { isEditable, isPending } from '@intray/rules/mail/states.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { goBackIfFocused, openScreen } from '../../services/navigation';
import { showErrorToast, showToast, showWarningToast } from '../../services/toasts';
import { forkMailDraft, mailDrafts, submitMailDraft } from '../../store/mail/mailDraftStore';
import { cancelMail } from '../../store/mail/mailStore';
import { useSubmit } from '../useAppForm';
import { useDraft } from '../useDraft';

const AUTOSAVE_CONFLICT_MESSAGE = 'This draft was changed on another device';

/** Keeps the composer's `form` as the draft `id`, and submits it. */
export function useMailSubmit(id, form, baseVersion) {
  const navigation = useNavigation();
  const { isUnsent, hasConflict, submitDraft } = useDraft(mailDrafts, id, form, baseVersion);
  const [submitConflict, setSubmitConflict] = useState(null);

  const [submit, isSubmitting] = useSubmit(form, async ({ password }) => {
    try {
      const { isSent, result } = await submitDraft((draft) => submitMailDraft(draft, password));
      if (isSent) showSubmittedToast(result);
      else showWarningToast('Not sent. It is kept in Drafts: send it when you are back online.');
      goBackIfFocused(navigation);
    } catch (error) {
      if (error.status === 409) setSubmitConflict(error);
      throw error;
    }
  });

  return {
    submit,
    isSubmitting,
    isUnsent,
    conflictMessage: submitConflict?.message ?? (hasConflict ? AUTOSAVE_CONFLICT_MESSAGE : null),
    keepAsNewDraft: () =>
      navigation.replace('MailCompose', { id: forkMailDraft(id, form.getValues()) }),
  };
}

// The response to a repeated submit is the mail as it is now, which may be any state.
function showSubmittedToast(mail) {
  if (isEditable(mail)) return showWarningToast('This mail was stopped and is back in Drafts');
  if (!isPending(mail)) return showToast('Mail sent');
  showToast(describePendingMail(mail), {
    icon: 'send-check',
    durationMs: UNDO_SEND_SECONDS * SECOND_MS,
    action: { label: 'Undo', onPress: () => undoSubmit(mail).catch(showErrorToast) },
  });
}

function describePendingMail({ state, scheduledAt }) {
  if (state === 'awaitingApproval') return 'Sent to your approver';
  return scheduledAt ? 'Mail scheduled' : 'Mail is on its way';
}

async function undoSubmit(mail) {
  await cancelMail(mail);
  openScreen('MailCompose', { id: mail.id });
}
