import { peerExpiryJob, renewPeerLeases } from './meetings/leases.js';
import { leaveMeetings } from './meetings/leaveMeetings.js';
import { getMeeting } from './meetings/queries.js';
import { consumeSignal } from './meetings/signals.js';
import { getMessage } from './messageHistory.js';
import { countUnreadMessages } from './readPositions.js';
import { roomRoutes } from './routes.js';
import { roomSocketEvents } from './socketEvents.js';

export const roomsFeature = {
  routes: roomRoutes,
  socketEvents: roomSocketEvents,
  jobs: [peerExpiryJob],
  eventLoaders: {
    'message.new': (context, { roomId, id }) => getMessage(context, roomId, id),
    'meeting.updated': (context, { id }) => getMeeting(context, id),
    'meeting.signal': (context, { id }) => consumeSignal(context, id),
  },
  getHomeSummary: countUnreadMessages,
  onSocketHeartbeat: renewPeerLeases,
  onSocketClosed: leaveMeetings,
};
