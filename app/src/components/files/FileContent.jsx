import { sliceText } from '@intray/rules/text.js';
import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { getDevice } from '../../services/device';
import { showWarningToast } from '../../services/toasts';
import { getFileIcon, isDisplayableImage, isPlainText } from '../../utils/fileTypes';
import AppText from '../common/AppText';
import EmptyNotice from '../common/EmptyNotice';
import NoticeStrip from '../common/NoticeStrip';
import ScrollBody from '../common/ScrollBody';

const MAX_PREVIEW_TEXT_LENGTH = 50_000;

/** Renders a downloaded file, or offers another app if this device cannot and it is not secure. */
const FileContent = ({ localFile, isSecure }) => {
  const { canView, DocumentView } = getDevice().documentViewer;
  const [hasFailed, setHasFailed] = useState(false);
  const { uri, name } = localFile;
  const markFailed = () => setHasFailed(true);

  if (hasFailed) return <NoPreview localFile={localFile} isSecure={isSecure} />;
  if (isDisplayableImage(localFile)) {
    return (
      <Image
        accessible
        aria-label={name}
        source={{ uri }}
        resizeMode="contain"
        onError={markFailed}
        className="flex-1"
      />
    );
  }
  if (isPlainText(localFile))
    return <TextContent uri={uri} isSecure={isSecure} onError={setHasFailed} />;
  if (canView(localFile))
    return <DocumentView file={localFile} isSecure={isSecure} onError={markFailed} />;
  return <NoPreview localFile={localFile} isSecure={isSecure} />;
};

const TextContent = ({ uri, isSecure, onError }) => {
  const [text, setText] = useState('');
  useEffect(() => {
    getDevice()
      .downloads.readText(uri)
      .then(setText, () => onError(true));
  }, [uri, onError]);
  return (
    <ScrollBody>
      {text.length > MAX_PREVIEW_TEXT_LENGTH ? (
        <NoticeStrip tone="action" icon="information" message="This is the start of a long file." />
      ) : null}
      <AppText variant="reading" selectable={!isSecure}>
        {sliceText(text, MAX_PREVIEW_TEXT_LENGTH)}
      </AppText>
    </ScrollBody>
  );
};

const NoPreview = ({ localFile, isSecure }) => {
  const notice = { icon: getFileIcon(localFile.mime).icon, title: 'No preview for this file' };
  if (isSecure) {
    return (
      <EmptyNotice
        {...notice}
        message="This device cannot show it, and a secure file never leaves Intray. Ask the sender for a picture, or a PDF without a password."
      />
    );
  }
  const openInOtherApp = () =>
    getDevice()
      .downloads.openInOtherApp(localFile)
      .catch(() => showWarningToast('No app on this device can open this file'));
  return (
    <EmptyNotice
      {...notice}
      action={{ label: 'Open in another app', variant: 'outline', onPress: openInOtherApp }}
    />
  );
};

export default FileContent;
