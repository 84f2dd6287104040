import { View } from 'react-native';
import IconButton from '../../components/common/IconButton';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import RoomCard from '../../components/rooms/RoomCard';
import { usePagedList } from '../../hooks/usePagedList';
import { openScreen } from '../../services/navigation';
import { roomListStore } from '../../store/rooms/roomStore';

const CREATE_ACTION = { label: 'New room', icon: 'plus', onPress: () => openScreen('RoomCreate') };

const RoomListScreen = () => (
  <Screen title="Messaging" actions={<IconButton variant="primary" {...CREATE_ACTION} />}>
    <PagedList
      list={usePagedList(roomListStore)}
      header={<View className="h-4" />}
      renderItem={(room) => <RoomCard room={room} />}
      empty={{
        icon: 'forum-outline',
        title: 'No rooms yet',
        message: 'A room is where you chat with colleagues and meet them by video.',
        action: { ...CREATE_ACTION, label: 'Create a room' },
      }}
    />
  </Screen>
);

export default RoomListScreen;
