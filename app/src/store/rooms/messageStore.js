import { DEFAULT_PAGE_SIZE } from '@intray/rules/limits.js';
import { roomsApi } from '../../api/rooms';
import { addServerEventListener } from '../../services/socket';
import {
  areContiguous,
  extendHistory,
  getNewestSequence,
  getOldestSequence,
  toHistory,
} from '../../utils/messageHistory';
import { assertOnline } from '../connectionStore';
import { createCachedStore } from '../createCachedStore';

/** Histories by `{roomId, messageId}`: around that message, or without one the newest. */
export const messageStore = createCachedStore({
  name: 'messages',
  load: loadHistory,
  toCachedValue: (history, { messageId }) =>
    messageId ? undefined : { ...history, messages: history.messages.slice(-DEFAULT_PAGE_SIZE) },
});

addServerEventListener('message.new', storeMessage);

export function storeMessage(message) {
  const addition = { messages: [message], lastSequence: message.sequence };
  messageStore.updateAllData((history, { roomId }) =>
    roomId === message.roomId ? extendHistory(history, addition) : history,
  );
}

export function loadOlderMessages(params) {
  const oldestSequence = getOldestSequence(messageStore.getData(params));
  return loadMessagesAfter(params, Math.max(0, oldestSequence - 1 - DEFAULT_PAGE_SIZE));
}

export const loadNewerMessages = (params) =>
  loadMessagesAfter(params, getNewestSequence(messageStore.getData(params)));

async function loadHistory({ roomId, messageId }, getHistory) {
  const page = toHistory(await roomsApi.listMessages(roomId, { around: messageId }));
  const history = getHistory();
  return history && areContiguous(history, page) ? extendHistory(history, page) : page;
}

async function loadMessagesAfter(params, sequence) {
  assertOnline();
  const page = toHistory(await roomsApi.listMessages(params.roomId, { after: sequence }));
  messageStore.setData(params, extendHistory(messageStore.getData(params), page));
}
