import {
  mediaStateSchema,
  meetingLeaveSchema,
  signalSchema,
  socketMessageSchema,
} from '@intray/rules/rooms/schemas.js';
import { joinMeeting } from './meetings/joinMeeting.js';
import { leaveMeetings } from './meetings/leaveMeetings.js';
import { setMediaState } from './meetings/setMediaState.js';
import { relaySignal } from './meetings/signals.js';
import { sendMessage } from './sendMessage.js';

export const roomSocketEvents = [
  {
    type: 'message.send',
    schema: socketMessageSchema,
    handleInTransaction: ({ tx, member, data }) => sendMessage(tx, member, data.roomId, data),
  },
  {
    type: 'meeting.join',
    schema: mediaStateSchema,
    handleInTransaction: ({ tx, member, connectionId, data }) =>
      joinMeeting(tx, member, connectionId, data),
  },
  {
    type: 'meeting.leave',
    schema: meetingLeaveSchema,
    handle: ({ context, connectionId, data }) => leaveMeetings(context, connectionId, data.roomId),
  },
  {
    type: 'meeting.media',
    schema: mediaStateSchema,
    handleInTransaction: ({ tx, member, connectionId, data }) =>
      setMediaState(tx, member, connectionId, data),
  },
  {
    type: 'meeting.signal',
    schema: signalSchema,
    handleInTransaction: ({ tx, connectionId, data }) => relaySignal(tx, connectionId, data),
  },
];
