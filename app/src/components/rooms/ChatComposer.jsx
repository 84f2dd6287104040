import { messageSchema } from '@intray/rules/rooms/schemas.js';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAppForm, useSubmit } from '../../hooks/useAppForm';
import { useDraft } from '../../hooks/useDraft';
import { defineDraftKind } from '../../services/drafts/draftKinds';
import { sendMessage } from '../../store/rooms/messageQueue';
import MentionComposer from '../comments/MentionComposer';
import IconButton from '../common/IconButton';
import FileSourceSheet from '../files/FileSourceSheet';
import EmoticonSheet from './EmoticonSheet';

const EMPTY_MESSAGE = { text: '', mentionIds: [] };

const chatDrafts = defineDraftKind({ kind: 'chatMessage' });

/** Text is kept as a draft per room. An emoticon or a file is sent as a message of its own. */
const ChatComposer = ({ room, onQueued }) => {
  const form = useAppForm(messageSchema, chatDrafts.getDraft(room.id)?.values ?? EMPTY_MESSAGE);
  const [sheetName, setSheetName] = useState(null);
  useDraft(chatDrafts, room.id, form);

  function sendContent(content) {
    sendMessage(room.id, content);
    onQueued();
  }

  const [sendText] = useSubmit(form, ({ text, mentionIds }) => {
    sendContent({ text: text.trim(), mentionIds });
    form.reset(EMPTY_MESSAGE);
    chatDrafts.removeDraft(room.id);
  });

  function openSheet(name) {
    Keyboard.dismiss();
    setSheetName(name);
  }

  const closeSheet = () => setSheetName(null);

  return (
    <>
      <MentionComposer
        form={form}
        label="Message"
        memberIds={room.memberIds}
        onSend={sendText}
        leading={
          <IconButton
            icon="paperclip"
            label="Attach files or photos"
            onPress={() => openSheet('files')}
          />
        }
        accessory={
          <IconButton
            variant="plain"
            icon="emoticon-happy-outline"
            label="Emoticons"
            onPress={() => openSheet('emoticons')}
          />
        }
      />
      {sheetName === 'files' ? (
        <FileSourceSheet
          title="Send a photo or file"
          onPick={(files) => files.forEach((attachment) => sendContent({ attachment }))}
          onClose={closeSheet}
        />
      ) : null}
      {sheetName === 'emoticons' ? (
        <EmoticonSheet onPick={(emoticonId) => sendContent({ emoticonId })} onClose={closeSheet} />
      ) : null}
    </>
  );
};

export default ChatComposer;
