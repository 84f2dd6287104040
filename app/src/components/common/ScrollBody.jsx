import { RefreshControl, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import FormScrollView from './FormScrollView';

/** The scrolling content of a screen, with the gutter and a readable width. */
const ScrollBody = ({ onRefresh, children, ...props }) => {
  const [refresh, isRefreshing] = useAction(onRefresh);
  return (
    <FormScrollView
      className="flex-1"
      tabIndex={0}
      refreshControl={
        onRefresh ? <RefreshControl refreshing={isRefreshing} onRefresh={refresh} /> : undefined
      }
      {...props}
    >
      <View className="w-full max-w-3xl gap-4 self-center p-4">{children}</View>
    </FormScrollView>
  );
};

export default ScrollBody;
