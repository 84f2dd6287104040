import { View } from 'react-native';
import { getErrorMessage, isConnectionError } from '../../utils/errors';
import EmptyNotice from './EmptyNotice';

const SKELETON_ROW_COUNT = 5;
const BLOCK_CLASSES = 'rounded-full bg-line dark:bg-inset-dark';

/** Shown in place of data that has not loaded: a skeleton, or the `error` with Retry. */
const LoadPlaceholder = ({ error, onRetry }) => {
  const retryAction = { label: 'Retry', icon: 'refresh', variant: 'outline', onPress: onRetry };
  if (!error) return <Skeleton />;
  if (isConnectionError(error)) {
    return (
      <EmptyNotice
        icon="cloud-off-outline"
        tone="warning"
        title="Connection required"
        message="This is not saved on your device. It loads when you are back online."
        action={retryAction}
      />
    );
  }
  if (error.status === 404) {
    return (
      <EmptyNotice
        icon="file-remove-outline"
        tone="secondary"
        title="No longer available"
        message="It was removed, or it is not shared with you."
      />
    );
  }
  return (
    <EmptyNotice
      icon="alert-circle-outline"
      tone="danger"
      title="Could not load"
      message={getErrorMessage(error)}
      action={retryAction}
    />
  );
};

const Skeleton = () => (
  <View accessible role="progressbar" aria-label="Loading" className="gap-6 p-4">
    {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
      <View key={index} className="flex-row items-center gap-3">
        <View className={`h-10 w-10 ${BLOCK_CLASSES}`} />
        <View className="flex-1 gap-2">
          <View className={`h-3 w-1/2 ${BLOCK_CLASSES}`} />
          <View className={`h-3 w-5/6 ${BLOCK_CLASSES}`} />
        </View>
      </View>
    ))}
  </View>
);

export default LoadPlaceholder;
