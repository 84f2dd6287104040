import { commentSchema } from '@intray/rules/schemas.js';
import { randomUUID } from 'expo-crypto';
import { useAppForm, useSubmit } from '../../hooks/useAppForm';
import { useDraft } from '../../hooks/useDraft';
import { defineDraftKind } from '../../services/drafts/draftKinds';
import { showWarningToast } from '../../services/toasts';
import MentionComposer from './MentionComposer';

const commentDrafts = defineDraftKind({ kind: 'comment' });

const createEmptyComment = () => ({ id: randomUUID(), text: '', mentionIds: [] });

/** Writes a comment on `scopeId`, kept as a draft until `onSubmit({id, text, mentionIds})` succeeds. */
const CommentComposer = ({ scopeId, readerIds, onSubmit }) => {
  const form = useAppForm(
    commentSchema,
    commentDrafts.getDraft(scopeId)?.values ?? createEmptyComment(),
  );
  const { submitDraft, discardDraft } = useDraft(commentDrafts, scopeId, form);

  const [submit, isSubmitting] = useSubmit(form, async (comment) => {
    const { isSent } = await submitDraft(() => onSubmit(comment));
    if (!isSent) return showWarningToast('Not sent. Your comment is kept here as a draft.');
    form.reset(createEmptyComment());
    await discardDraft();
  });

  return (
    <MentionComposer
      form={form}
      label="Write a comment"
      memberIds={readerIds}
      onSend={submit}
      isSending={isSubmitting}
    />
  );
};

export default CommentComposer;
