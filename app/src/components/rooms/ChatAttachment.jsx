import { useState } from 'react';
import { Image, View } from 'react-native';
import { useInlinePhoto } from '../../hooks/rooms/useInlinePhoto';
import Touchable from '../common/Touchable';
import FilePreview from '../files/FilePreview';
import FileRow from '../files/FileRow';
import UploadProgress from '../files/UploadProgress';

/** `file` is a server file, or a picked file that is still waiting to be sent. */
const ChatAttachment = ({ file }) => {
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const photo = useInlinePhoto(file);
  const openPreview = () => setIsPreviewOpen(true);

  return (
    <View className="w-60 max-w-full overflow-hidden rounded-2xl border border-line bg-card dark:border-line-dark dark:bg-card-dark">
      {photo ? (
        <Touchable
          aria-label={file.name}
          onPress={openPreview}
          className="h-44 bg-inset dark:bg-inset-dark"
        >
          {photo.uri ? (
            <Image
              aria-hidden
              source={{ uri: photo.uri }}
              resizeMethod="resize"
              onError={photo.onError}
              className="flex-1"
            />
          ) : null}
        </Touchable>
      ) : (
        <FileRow file={file} trailing={null} {...(file.id && { onPress: openPreview })} />
      )}
      <UploadProgress file={file} />
      {isPreviewOpen ? <FilePreview file={file} onClose={() => setIsPreviewOpen(false)} /> : null}
    </View>
  );
};

export default ChatAttachment;
