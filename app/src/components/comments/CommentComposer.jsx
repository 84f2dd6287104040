import { commentSchema } from '@intray/rules/schemas.js';
import { randomUUID } from 'expo-crypto';
import { useAppForm, useSubmit } from '../../hooks/useAppForm';
import { useDraft } from '../../hooks/useDraft';
import { defineDraftKind } from '../../services/drafts/draftKinds';
import { showWarningToast } from '../../services/toasts';
import MentionComposer from './MentionComposer';

const commentDrafts = defineDraftKind({ kind: 'comment' });

const createEmptyComment = () => ({ text: '', mentionIds: [] });

/** Writes a comment on `scopeId`, kept as a draft until `onSubmit({id, text, mentionIds})` succeeds. */
const CommentComposer = ({ scopeId, readerIds, onSubmit }) => {
  const form = useAppForm(
    commentSchema,
    commentDrafts.getDraft(scopeId)?.values ?? createEmptyComment(),
  );
  const { submitDraft, discardDraft } = useDraft(commentDrafts, scopeId, form);

  // Text that was typed during the request stays as the next comment.
  async function clearSentText(sentText) {
    const { text } = form.getValues();
    const remainingText = text.startsWith(sentText) ? text.slice(sentText.length) : text;
    form.reset({ ...createEmptyComment(), text: remainingText });
    if (remainingText === '') await discardDraft();
  }

  const [submit, isSubmitting] = useSubmit(form, async ({ text, mentionIds, submittedText }) => {
    // An attempt without a response may have arrived, so edited text must not reuse its id.
    if (text !== submittedText) form.setValue('id', randomUUID());
    form.setValue('submittedText', text);
    const comment = { id: form.getValues('id'), text, mentionIds };
    const { isSent } = await submitDraft(() => onSubmit(comment));
    if (isSent) await clearSentText(text);
    else showWarningToast('Not sent. Your comment is kept here as a draft.');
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
