import { View } from 'react-native';
import { useUploadStatusStore } from '../../services/uploads';
import ProgressBar from '../common/ProgressBar';

/** A progress bar, shown while the picked `file` is uploading. */
const UploadProgress = ({ file }) => {
  const progress = useUploadStatusStore((statuses) => statuses[file.localId]?.progress);
  if (progress === undefined) return null;
  return (
    <View className="px-4 pb-3">
      <ProgressBar label={`Uploading ${file.name}`} percent={progress * 100} />
    </View>
  );
};

export default UploadProgress;
