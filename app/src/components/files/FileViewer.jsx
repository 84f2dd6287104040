import { View } from 'react-native';
import { useDownloadedFile } from '../../hooks/useDownloadedFile';
import Loaded from '../common/Loaded';
import FileActions from './FileActions';
import FileContent from './FileContent';

/**
 * Downloads and shows `file` (`{id or path, name, mime}`). An `isSecure` file cannot be saved or
 * shared, and may need an `unlockToken`.
 */
const FileViewer = ({ file, isSecure, unlockToken }) => {
  const download = useDownloadedFile(file, { unlockToken, isSecure });
  return (
    <>
      <View className="flex-1 bg-page dark:bg-page-dark">
        <Loaded source={download}>
          {(localFile) => <FileContent localFile={localFile} isSecure={isSecure} />}
        </Loaded>
      </View>
      {download.data && !isSecure ? <FileActions getLocalFile={() => download.data} /> : null}
    </>
  );
};

export default FileViewer;
