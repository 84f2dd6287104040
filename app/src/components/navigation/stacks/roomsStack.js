import MeetingScreen from '../../../screens/rooms/MeetingScreen';
import RoomCreateScreen from '../../../screens/rooms/RoomCreateScreen';
import RoomListScreen from '../../../screens/rooms/RoomListScreen';
import RoomMembersScreen from '../../../screens/rooms/RoomMembersScreen';
import RoomScreen from '../../../screens/rooms/RoomScreen';

export const roomsStack = {
  tabScreens: { Messaging: RoomListScreen },
  screens: {
    Room: RoomScreen,
    RoomCreate: RoomCreateScreen,
    RoomMembers: RoomMembersScreen,
    Meeting: MeetingScreen,
  },
};
