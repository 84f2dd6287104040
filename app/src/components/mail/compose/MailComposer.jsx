import { RECIPIENT_FIELDS } from '@intray/rules/mail/recipients.js';
import { useMailSubmit } from '../../../hooks/mail/useMailSubmit';
import { useAppForm } from '../../../hooks/useAppForm';
import { useMountEffect } from '../../../hooks/useMountEffect';
import { deleteMailDraft } from '../../../store/mail/mailDraftStore';
import { useCompany, useCurrentMember } from '../../../store/sessionStore';
import AppButton from '../../common/AppButton';
import DiscardDraftButton from '../../common/DiscardDraftButton';
import FooterBar from '../../common/FooterBar';
import Screen from '../../common/Screen';
import ScrollBody from '../../common/ScrollBody';
import AttachmentField from '../../fields/AttachmentField';
import TextField from '../../fields/TextField';
import MailOptionsField from '../options/MailOptionsField';
import { composerSchema } from './composerSchema';
import DraftNotices from './DraftNotices';
import MailRecipientFields from './MailRecipientFields';
import QuotedTextField from './QuotedTextField';

const MailComposer = ({ id, initialValues, serverCopy, sendNow }) => {
  const schemaContext = { company: useCompany(), senderId: useCurrentMember().id };
  const form = useAppForm(composerSchema, initialValues, schemaContext);
  const { control } = form;
  const { submit, isSubmitting, ...draftState } = useMailSubmit(id, form, serverCopy?.version);
  useMountEffect(() => sendNow && submit());

  return (
    <Screen
      title={getTitle(initialValues)}
      actions={<DiscardDraftButton onDiscard={() => deleteMailDraft(id)} />}
    >
      <ScrollBody>
        {isSubmitting ? null : <DraftNotices serverCopy={serverCopy} {...draftState} />}
        <MailRecipientFields control={control} />
        <TextField control={control} name="subject" label="Subject" />
        <TextField control={control} name="body" label="Message" size="page" />
        <QuotedTextField form={form} />
        <AttachmentField control={control} />
      </ScrollBody>
      <FooterBar>
        <MailOptionsField form={form} recipientFields={RECIPIENT_FIELDS} className="flex-1" />
        <AppButton icon="send" label="Send" isLoading={isSubmitting} onPress={submit} />
      </FooterBar>
    </Screen>
  );
};

function getTitle({ replyToId, forwardOfId }) {
  if (replyToId) return 'Reply';
  return forwardOfId ? 'Forward' : 'New mail';
}

export default MailComposer;
