import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { openScreen, rootNavigation } from '../../services/navigation';
import { defineQueuedAction, removeQueuedEntry, useQueuedEntries } from '../../services/sendQueue';
import { sendSocketRequest } from '../../services/socket';
import { showWarningToast } from '../../services/toasts';
import { releaseAttachments, uploadAttachment } from '../../services/uploads';
import { getAccount } from '../sessionStore';
import { storeMessage } from './messageStore';

const QUEUE_KIND = 'message.send';

const queueMessage = defineQueuedAction(QUEUE_KIND, {
  isSlow: true,
  keepsRefused: true,
  async send({ attachment, ...message }) {
    const attachmentId = attachment && (await uploadAttachment(attachment));
    return sendSocketRequest('message.send', { ...message, attachmentId });
  },
  onSent(message, queuedMessage) {
    storeMessage(message);
    releaseMessageFile(queuedMessage);
  },
  onRefused({ roomId }) {
    if (rootNavigation.getCurrentRoute().params?.id === roomId) return;
    showWarningToast('A chat message was not sent', {
      label: 'Open',
      onPress: () => openScreen('Room', { id: roomId }),
    });
  },
});

/** Queues a message. `content` holds `text` and `mentionIds`, an `emoticonId`, or an `attachment`. */
export const sendMessage = (roomId, content) =>
  queueMessage({
    id: randomUUID(),
    roomId,
    senderId: getAccount().member.id,
    text: '',
    mentionIds: [],
    ...content,
  });

/** Returns my unsent messages in `roomId`, each with `queueEntryId` and, if refused, `errorMessage`. */
export function useQueuedMessages(roomId) {
  const entries = useQueuedEntries(QUEUE_KIND);
  return useMemo(
    () => entries.filter(({ payload }) => payload.roomId === roomId).map(toQueuedMessage),
    [entries, roomId],
  );
}

export function discardQueuedMessage(message) {
  removeQueuedEntry(message.queueEntryId);
  releaseMessageFile(message);
}

const toQueuedMessage = ({ id, payload, queuedAt, errorMessage }) => ({
  ...payload,
  sentAt: queuedAt,
  queueEntryId: id,
  errorMessage,
});

function releaseMessageFile({ attachment }) {
  if (attachment) releaseAttachments([attachment]);
}
