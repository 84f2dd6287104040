import { useArchiveFolderOptions } from '../../hooks/useArchiveFolderOptions';
import OptionSheet from '../fields/OptionSheet';
import NewFolderButton from './NewFolderButton';

/** An OptionSheet of my archive folders. `onSelect` gets a folder id, or null for no folder. */
const ArchiveFolderSheet = (sheetProps) => (
  <OptionSheet
    options={useArchiveFolderOptions()}
    footer={<NewFolderButton variant="outline" className="flex-1" />}
    {...sheetProps}
  />
);

export default ArchiveFolderSheet;
