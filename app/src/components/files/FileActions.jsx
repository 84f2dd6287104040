import { useAction } from '../../hooks/useAction';
import { getDevice } from '../../services/device';
import { showToast } from '../../services/toasts';
import AppButton from '../common/AppButton';
import FooterBar from '../common/FooterBar';

/** Download and Share. `getLocalFile()` returns, or resolves to, `{uri, name, mime}`. */
const FileActions = ({ getLocalFile }) => {
  const { downloads } = getDevice();
  const [shareFile, isSharing] = useAction(async () => downloads.shareFile(await getLocalFile()));
  const [saveFile, isSaving] = useAction(async () => {
    if (await downloads.saveFile(await getLocalFile())) showToast('Downloaded');
  });
  return (
    <FooterBar>
      <AppButton
        variant="outline"
        icon="download"
        label="Download"
        isLoading={isSaving}
        onPress={saveFile}
        className="flex-1"
      />
      <AppButton
        icon="share-variant"
        label="Share"
        isLoading={isSharing}
        onPress={shareFile}
        className="flex-1"
      />
    </FooterBar>
  );
};

export default FileActions;
