export const ROOM_ERROR_CODES = {
  meetingFull: 'meeting_full',
};
