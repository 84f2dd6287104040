import {
  mediaStateSchema,
  meetingLeaveSchema,
  signalSchema,
  socketMessageSchema,
} from '@intray/rules/rooms/schemas.js';
import { joinMeeting } from './meetings/join.js';
import { leaveMeetings } from './meetings/leave.js';
import { setMediaState } from './meetings/mediaState.js';
import { relaySignal } from './meetings/signals.js';
import { sendMessage } from './sendMessage.js';

export const roomSocketEvents = [
  {
    type: 'message.send',
    schema: socketMessageSchema,
    handle: ({ context, member, data }) => sendMessage(context, member, data.roomId, data),
  },
  {
    type: 'meeting.join',
    schema: mediaStateSchema,
    handle: ({ context, member, connectionId, data }) =>
      joinMeeting(context, member, connectionId, data),
  },
  {
    type: 'meeting.leave',
    schema: meetingLeaveSchema,
    handle: ({ context, connectionId, data }) => leaveMeetings(context, connectionId, data.roomId),
  },
  {
    type: 'meeting.media',
    schema: mediaStateSchema,
    handle: ({ context, member, connectionId, data }) =>
      setMediaState(context, member, connectionId, data),
  },
  {
    type: 'meeting.signal',
    schema: signalSchema,
    handle: ({ context, connectionId, data }) => relaySignal(context, connectionId, data),
  },
];
