import { getDocumentDefinition } from '@intray/rules/approvals/definitions.js';
import { isEditable, isWithdrawable } from '@intray/rules/approvals/flow.js';
import { useNavigation } from '@react-navigation/native';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { goBackIfFocused, openScreen } from '../../services/navigation';
import { showToast } from '../../services/toasts';
import { deleteApprovalDraft, withdrawApproval } from '../../store/approvalStore';
import { useDirectory } from '../../store/directoryStore';
import AppButton from '../common/AppButton';
import NoticeStrip from '../common/NoticeStrip';

/** What the author can do with `approval` in its present state. */
const AuthorActions = ({ approval }) => (
  <>
    {isEditable(approval) ? <EditPrompt approval={approval} /> : null}
    {isWithdrawable(approval) ? <WithdrawButton id={approval.id} /> : null}
    {approval.state === 'draft' ? <DeleteDraftButton id={approval.id} /> : null}
  </>
);

const EditPrompt = ({ approval }) => {
  const { id, version, values, attachments } = approval;
  const returnReason = describeReturn(approval, useDirectory());
  const source = { definition: getDocumentDefinition(approval), version, returnReason };
  return (
    <>
      {returnReason ? <NoticeStrip icon="undo-variant" {...returnReason} /> : null}
      <AppButton
        icon="pencil-outline"
        label="Edit and resubmit"
        onPress={() => openScreen('ApprovalCompose', { id, source, values, attachments })}
      />
    </>
  );
};

function describeReturn({ line }, directory) {
  const step = line.find(({ state }) => state === 'returned');
  if (!step) return null;
  const { name } = directory.getMember(step.memberId);
  return step.isDeactivation
    ? { title: `${name} is no longer active`, message: 'Choose another approver for their step.' }
    : { title: `Returned by ${name}`, message: step.comment };
}

const WithdrawButton = ({ id }) => {
  const confirmation = {
    title: 'Withdraw this document?',
    message: 'It goes back to Drafted, where you can edit it and submit it again.',
    confirmLabel: 'Withdraw',
    icon: 'undo-variant',
    tone: 'action',
  };
  const [confirmWithdrawal, isWithdrawing] = useConfirmedAction(confirmation, async () => {
    await withdrawApproval(id);
    showToast('Document withdrawn');
  });
  return (
    <AppButton
      variant="outline"
      icon="undo-variant"
      label="Withdraw"
      isLoading={isWithdrawing}
      onPress={confirmWithdrawal}
    />
  );
};

const DeleteDraftButton = ({ id }) => {
  const navigation = useNavigation();
  const confirmation = {
    title: 'Delete this draft?',
    message: 'Its text, files and comments are deleted for good.',
    confirmLabel: 'Delete',
  };
  const [confirmDeletion, isDeleting] = useConfirmedAction(confirmation, async () => {
    await deleteApprovalDraft(id);
    goBackIfFocused(navigation);
    showToast('Draft deleted');
  });
  return (
    <AppButton
      variant="dangerOutline"
      icon="delete-outline"
      label="Delete draft"
      isLoading={isDeleting}
      onPress={confirmDeletion}
    />
  );
};

export default AuthorActions;
