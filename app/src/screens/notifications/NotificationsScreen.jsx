import { NOTIFICATION_MODULES } from '@intray/rules/modules.js';
import { useState } from 'react';
import { View } from 'react-native';
import AppButton from '../../components/common/AppButton';
import AppText from '../../components/common/AppText';
import ModuleFilter from '../../components/common/ModuleFilter';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import NotificationCard from '../../components/notifications/NotificationCard';
import { usePagedList } from '../../hooks/usePagedList';
import { useHomeValue } from '../../store/homeStore';
import { markAllNotificationsRead, notificationListStore } from '../../store/notificationStore';

const NotificationsScreen = () => {
  const [module, setModule] = useState();
  const list = usePagedList(notificationListStore, { module });
  const hasUnread = useHomeValue('unreadNotifications') > 0;

  const header = (
    <View className="pt-2">
      <ModuleFilter moduleNames={NOTIFICATION_MODULES} value={module} onChange={setModule} />
      {list.items.length > 0 ? (
        <View className="min-h-12 flex-row items-center justify-between pl-4">
          <AppText variant="overline">{hasUnread ? 'Latest' : 'All read'}</AppText>
          {hasUnread ? (
            <AppButton
              variant="text"
              icon="check-all"
              label="Mark all read"
              onPress={markAllNotificationsRead}
            />
          ) : null}
        </View>
      ) : null}
    </View>
  );

  return (
    <Screen title="Notifications">
      <PagedList
        list={list}
        header={header}
        renderItem={(notification) => <NotificationCard notification={notification} />}
        empty={{
          icon: 'bell-check-outline',
          title: 'No notifications',
          message: 'Mail, reports, approvals and mentions show up here as they happen.',
          action: module && { label: 'Show all', variant: 'outline', onPress: setModule },
        }}
      />
    </Screen>
  );
};

export default NotificationsScreen;
