import { IMPORT_COLUMNS } from '@intray/rules/org/importColumns.js';
import { View } from 'react-native';
import { useCompany } from '../../store/sessionStore';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';
import NoticeStrip from '../common/NoticeStrip';
import RowGroup from '../common/RowGroup';
import ScrollBody from '../common/ScrollBody';
import StatePill from '../common/StatePill';

const ImportGuide = ({ errorMessage }) => {
  const hintsByField = {
    userId: 'What they sign in with. A known one updates that member.',
    name: 'As colleagues should see it',
    email: `Their work address in ${useCompany().domains.join(' or ')}`,
    recoveryEmail: 'A personal mailbox, which gets a code for choosing a password',
    phone: 'For Call and SMS',
    title: 'Such as Account Manager',
    unit: 'A path such as Sales / Seoul. Missing units are made.',
    role: 'employee or admin',
  };

  return (
    <ScrollBody>
      {errorMessage ? (
        <View role="alert">
          <NoticeStrip tone="danger" title="This file was not read" message={errorMessage} />
        </View>
      ) : null}
      <AppText>
        Choose an Excel (.xlsx) or CSV file with a header row and one person per row. You see a
        preview before anything changes.
      </AppText>
      <RowGroup title="Columns, in any order">
        {IMPORT_COLUMNS.map(({ field, label, isRequired }) => (
          <ListRow
            key={field}
            title={label}
            subtitle={hintsByField[field]}
            trailing={isRequired ? <StatePill label="Required" tone="action" /> : null}
          />
        ))}
      </RowGroup>
    </ScrollBody>
  );
};

export default ImportGuide;
