import { getCurrentApproverId, listParticipantIds } from '@intray/rules/approvals/flow.js';
import { useState } from 'react';
import { showToast } from '../../services/toasts';
import { addApprovalComment, decideApproval } from '../../store/approvalStore';
import { useCurrentMember } from '../../store/sessionStore';
import CommentComposer from '../comments/CommentComposer';
import CommentList from '../comments/CommentList';
import AppButton from '../common/AppButton';
import Card from '../common/Card';
import ScrollBody from '../common/ScrollBody';
import AttachmentList from '../files/AttachmentList';
import FormValues from '../forms/FormValues';
import ApprovalSteps from './ApprovalSteps';
import ApprovalSummary from './ApprovalSummary';
import AuthorActions from './AuthorActions';
import DecisionBar from './DecisionBar';

const TOASTS_BY_ACTION = {
  approve: 'You approved this document',
  reject: 'You rejected this document',
  return: 'You returned this document to its author',
};

const ApprovalDocument = ({ approval, onRefresh }) => {
  const { id, fields, earlierDecisions } = approval;
  const member = useCurrentMember();
  const isCurrentApprover = getCurrentApproverId(approval) === member.id;
  // The decision bar and the comment box share the footer.
  const [isCommenting, setIsCommenting] = useState(false);

  async function submitDecision(decision) {
    await decideApproval(approval, decision);
    showToast(TOASTS_BY_ACTION[decision.action]);
  }

  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <ApprovalSummary approval={approval} />
        {approval.authorId === member.id ? <AuthorActions approval={approval} /> : null}
        {fields.length > 0 ? (
          <Card title="Details">
            <FormValues fields={fields} values={approval.values} />
          </Card>
        ) : null}
        <AttachmentList files={approval.attachments} />
        <ApprovalSteps title="Approval line" steps={approval.line} />
        {earlierDecisions.length > 0 ? (
          <ApprovalSteps title="Earlier rounds" steps={earlierDecisions} />
        ) : null}
        <CommentList comments={approval.comments} />
        {isCurrentApprover ? (
          <AppButton
            variant="text"
            label={isCommenting ? 'Back to your decision' : 'Comment without deciding'}
            onPress={() => setIsCommenting(!isCommenting)}
          />
        ) : null}
      </ScrollBody>
      {isCurrentApprover && !isCommenting ? (
        <DecisionBar
          key={approval.version}
          actions={Object.keys(TOASTS_BY_ACTION)}
          onDecide={submitDecision}
        />
      ) : (
        <CommentComposer
          scopeId={id}
          readerIds={listParticipantIds(approval)}
          onSubmit={(comment) => addApprovalComment(id, comment)}
        />
      )}
    </>
  );
};

export default ApprovalDocument;
