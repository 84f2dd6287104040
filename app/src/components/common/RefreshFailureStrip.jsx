import { View } from 'react-native';
import { getErrorMessage, isConnectionError } from '../../utils/errors';
import NoticeStrip from './NoticeStrip';

/** Says that the data on screen is stale. Offline, the screen's banner already says so. */
const RefreshFailureStrip = ({ source: { data, error, refresh } }) =>
  data !== undefined && error && !isConnectionError(error) ? (
    <View className="px-4 py-2">
      <NoticeStrip
        title="Could not refresh"
        message={getErrorMessage(error)}
        actions={[{ label: 'Retry', onPress: refresh }]}
      />
    </View>
  ) : null;

export default RefreshFailureStrip;
