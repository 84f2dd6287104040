import { MAX_SEARCH_QUERY_LENGTH } from '@intray/rules/limits.js';
import { isUnsentFolder } from '@intray/rules/mail/folders.js';
import { View } from 'react-native';
import ChipRow from '../../common/ChipRow';
import SearchField from '../../common/SearchField';
import UnsentDrafts from '../../common/UnsentDrafts';
import EmptyTrashStrip from '../folders/EmptyTrashStrip';

const FILTER_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: 'unread', label: 'Unread' },
  { value: 'starred', label: 'Starred' },
  { value: 'files', label: 'With files' },
];

const MailListHeader = ({ folder, searchText, onSearch, filter, onFilter }) => (
  <View className="border-b border-line pb-1 dark:border-line-dark">
    <View className="gap-2 px-4 pb-1 pt-3">
      <SearchField
        label={`Search ${folder.name}`}
        value={searchText}
        onChange={onSearch}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
      />
      {folder.id === 'drafts' ? <UnsentDrafts kind="mail" /> : null}
      {folder.id === 'trash' && folder.total > 0 ? (
        <EmptyTrashStrip mailCount={folder.total} />
      ) : null}
    </View>
    {isUnsentFolder(folder.id) ? (
      <View className="h-1" />
    ) : (
      <ChipRow label="Show" options={FILTER_OPTIONS} value={filter} onChange={onFilter} />
    )}
  </View>
);

export default MailListHeader;
