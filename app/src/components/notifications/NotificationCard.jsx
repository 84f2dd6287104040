import { View } from 'react-native';
import { MODULES } from '../../constants/modules';
import { openNotification } from '../../store/notificationStore';
import { formatInstant } from '../../utils/format';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconTile from '../common/IconTile';

const NotificationCard = ({ notification }) => {
  const { text, read, createdAt } = notification;
  const { label, icon, tone } = MODULES[notification.module];
  return (
    <Card
      aria-label={`${read ? '' : 'Unread: '}${text}, ${formatInstant(createdAt)}`}
      onPress={() => openNotification(notification)}
      className="mx-4 mb-2 flex-row items-center"
    >
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <AppText variant={read ? 'body' : 'strong'} numberOfLines={3}>
          {text}
        </AppText>
        <AppText variant="meta">
          {label} · {formatInstant(createdAt)}
        </AppText>
      </View>
      {read ? null : <View className="h-2.5 w-2.5 rounded-full bg-action dark:bg-action-dark" />}
    </Card>
  );
};

export default NotificationCard;
