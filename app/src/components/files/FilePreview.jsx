import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../common/IconButton';
import Overlay from '../common/Overlay';
import ScreenHeader from '../navigation/ScreenHeader';
import FileViewer from './FileViewer';

/** Shows a FileViewer over the current screen. Other props go to it. */
const FilePreview = ({ file, onClose, ...viewerProps }) => {
  const { bottom: paddingBottom, left: paddingLeft, right: paddingRight } = useSafeAreaInsets();
  return (
    <Overlay label={file.name} onClose={onClose}>
      <View
        className="flex-1 bg-card dark:bg-card-dark"
        style={{ paddingBottom, paddingLeft, paddingRight }}
      >
        <ScreenHeader
          title={file.name}
          leading={<IconButton icon="close" label="Close preview" onPress={onClose} />}
        />
        <FileViewer file={file} {...viewerProps} />
      </View>
    </Overlay>
  );
};

export default FilePreview;
