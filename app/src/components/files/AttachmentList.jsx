import { formatCount } from '@intray/rules/text.js';
import { useState } from 'react';
import RowGroup from '../common/RowGroup';
import FilePreview from './FilePreview';
import FileRow from './FileRow';

/** The files of an item; a tap previews one. Other props go to FilePreview. */
const AttachmentList = ({ files, ...previewProps }) => {
  const [openFile, setOpenFile] = useState(null);
  if (files.length === 0) return null;
  return (
    <>
      <RowGroup title={formatCount(files.length, 'file')}>
        {files.map((file) => (
          <FileRow key={file.id} file={file} onPress={() => setOpenFile(file)} />
        ))}
      </RowGroup>
      {openFile ? (
        <FilePreview file={openFile} onClose={() => setOpenFile(null)} {...previewProps} />
      ) : null}
    </>
  );
};

export default AttachmentList;
