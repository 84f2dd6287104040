import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useDownloadedFile } from '../../../hooks/useDownloadedFile';
import { selectInlinePhotos } from '../../../utils/inlinePhotos';
import Icon from '../../common/Icon';
import Touchable from '../../common/Touchable';
import FilePreview from '../../files/FilePreview';

const ReportPhotos = ({ files }) => {
  const [openPhoto, setOpenPhoto] = useState(null);
  const photos = selectInlinePhotos(files);
  if (photos.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo) => (
        <Thumbnail key={photo.id} photo={photo} onPress={() => setOpenPhoto(photo)} />
      ))}
      {openPhoto ? <FilePreview file={openPhoto} onClose={() => setOpenPhoto(null)} /> : null}
    </View>
  );
};

const Thumbnail = ({ photo, onPress }) => {
  const { data: localFile, error } = useDownloadedFile(photo);
  return (
    <Touchable
      aria-label="Open photo"
      onPress={onPress}
      className="h-44 max-w-sm grow basis-[40%] items-center justify-center overflow-hidden rounded-xl bg-inset dark:bg-inset-dark"
    >
      <Icon name={error ? 'image-off-outline' : 'image-outline'} size={32} />
      {localFile ? (
        <Image aria-hidden source={{ uri: localFile.uri }} style={StyleSheet.absoluteFill} />
      ) : null}
    </Touchable>
  );
};

export default ReportPhotos;
