import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/useAction';
import { useDownloadedFile } from '../../hooks/useDownloadedFile';
import { getDevice } from '../../services/device';
import { showToast } from '../../services/toasts';
import AppButton from '../common/AppButton';
import FooterBar from '../common/FooterBar';
import IconButton from '../common/IconButton';
import Loaded from '../common/Loaded';
import Overlay from '../common/Overlay';
import ScreenHeader from '../navigation/ScreenHeader';
import FileContent from './FileContent';

/**
 * Shows `file` (`{id or path, name, mime}`) over the current screen. An `isSecure` file cannot be
 * saved or shared, and may need an `unlockToken`.
 */
const FilePreview = ({ file, isSecure, unlockToken, onClose }) => {
  const download = useDownloadedFile(file, { unlockToken, isSecure });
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
        <View className="flex-1 bg-page dark:bg-page-dark">
          <Loaded source={download}>
            {(localFile) => <FileContent localFile={localFile} isSecure={isSecure} />}
          </Loaded>
        </View>
        {download.data && !isSecure ? <FileActions localFile={download.data} /> : null}
      </View>
    </Overlay>
  );
};

const FileActions = ({ localFile }) => {
  const { downloads } = getDevice();
  const [shareFile] = useAction(() => downloads.shareFile(localFile));
  const [saveFile] = useAction(async () => {
    if (await downloads.saveFile(localFile)) showToast('Downloaded');
  });
  return (
    <FooterBar>
      <AppButton
        variant="outline"
        icon="download"
        label="Download"
        onPress={saveFile}
        className="flex-1"
      />
      <AppButton icon="share-variant" label="Share" onPress={shareFile} className="flex-1" />
    </FooterBar>
  );
};

export default FilePreview;
