import { getFileIcon } from '../../utils/fileTypes';
import { formatByteCount } from '../../utils/format';
import ListRow from '../common/ListRow';

/** A ListRow for `file`. `note` follows its size. */
const FileRow = ({ file, note, ...rowProps }) => {
  const { icon, tone } = getFileIcon(file.mime);
  const subtitle = [formatByteCount(file.sizeBytes), note].filter(Boolean).join(' · ');
  return <ListRow title={file.name} subtitle={subtitle} icon={icon} tone={tone} {...rowProps} />;
};

export default FileRow;
