import { noteSchema } from '@intray/rules/notes/schemas.js';
import { createSendTimeSchema } from '@intray/rules/sendTime.js';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import AppButton from '../../components/common/AppButton';
import Card from '../../components/common/Card';
import DiscardDraftButton from '../../components/common/DiscardDraftButton';
import Divider from '../../components/common/Divider';
import FooterBar from '../../components/common/FooterBar';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import AttachmentField from '../../components/fields/AttachmentField';
import RecipientField from '../../components/fields/RecipientField';
import SendTimeField from '../../components/fields/SendTimeField';
import SwitchField from '../../components/fields/SwitchField';
import TextField from '../../components/fields/TextField';
import { useAppForm, useSubmit } from '../../hooks/useAppForm';
import { useDraft } from '../../hooks/useDraft';
import { useMountEffect } from '../../hooks/useMountEffect';
import { goBackIfFocused } from '../../services/navigation';
import { showToast, showWarningToast } from '../../services/toasts';
import { noteDrafts, queueNoteDraft, sendNote } from '../../store/noteOutboxStore';
import { useCurrentMember } from '../../store/sessionStore';

const EMPTY_NOTE = {
  recipientIds: [],
  body: '',
  attachments: [],
  secure: false,
  scheduledAt: null,
};

const composerSchema = noteSchema.shape({ scheduledAt: createSendTimeSchema(() => new Date()) });

/** With the `id` param it continues that draft. Otherwise the params are a new note's values. */
const NoteComposeScreen = ({ navigation, route }) => {
  const { id: draftId, sendNow, ...initialValues } = route.params ?? {};
  const [id] = useState(draftId ?? randomUUID);
  const sender = useCurrentMember();
  const form = useAppForm(
    composerSchema,
    noteDrafts.getDraft(id)?.values ?? { ...EMPTY_NOTE, ...initialValues, id },
  );
  const { control } = form;
  const { submitDraft, discardDraft } = useDraft(noteDrafts, id, form);
  const isScheduled = useWatch({ control, name: 'scheduledAt' }) !== null;

  const [submit, isSubmitting] = useSubmit(form, async (values) => {
    const { isSent } = await submitDraft(() => sendNote(values));
    if (isSent) {
      showToast(isScheduled ? 'Note scheduled' : 'Note sent');
    } else {
      await queueNoteDraft(values);
      showWarningToast('No connection. The note goes as soon as you are back online.');
    }
    goBackIfFocused(navigation);
  });
  useMountEffect(() => sendNow && submit());

  return (
    <Screen title="New note" actions={<DiscardDraftButton onDiscard={discardDraft} />}>
      <ScrollBody>
        <RecipientField
          control={control}
          name="recipientIds"
          label="To"
          isEligible={(member) => member.id !== sender.id}
        />
        <TextField control={control} name="body" label="Note" size="paragraph" />
        <Card>
          <SwitchField
            control={control}
            name="secure"
            icon="lock-outline"
            tone="brand"
            label="Secure"
            description="Opens only with the reader’s PIN, and cannot be copied or forwarded"
          />
          <Divider />
          <SendTimeField control={control} name="scheduledAt" />
        </Card>
        <AttachmentField control={control} />
      </ScrollBody>
      <FooterBar>
        <AppButton
          icon={isScheduled ? 'send-clock' : 'send'}
          label={isScheduled ? 'Schedule' : 'Send'}
          isLoading={isSubmitting}
          onPress={submit}
          className="flex-1"
        />
      </FooterBar>
    </Screen>
  );
};

export default NoteComposeScreen;
