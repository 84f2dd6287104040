import { createExcerpt, formatCount } from '@intray/rules/text.js';
import { View } from 'react-native';
import { ROLE_LABELS } from '../../constants/roles';
import AppText from '../common/AppText';
import Card from '../common/Card';
import CountCard from '../common/CountCard';
import NoticeStrip from '../common/NoticeStrip';
import StatePill from '../common/StatePill';
import SwitchRow from '../fields/SwitchRow';
import DirectoryRow from '../org/DirectoryRow';
import ImportRowList from './ImportRowList';

const MAX_NAME_LIST_LENGTH = 400;

const ImportPreview = ({ preview, withFirstPasswords, onChangeFirstPasswords }) => {
  const { rows, addedUnits, ignoredColumns } = preview;
  const addedIds = new Set(preview.addedUserIds);
  const changedIds = new Set(preview.changedUserIds);
  const passwordCount = addedIds.size - preview.invitationCount;

  function renderPill({ userId }) {
    if (addedIds.has(userId)) return <StatePill label="New" tone="good" />;
    if (changedIds.has(userId)) return <StatePill label="Changed" tone="warning" />;
    return <StatePill label="Same" />;
  }

  const renderRow = (row) => (
    <DirectoryRow title={row.name} subtitle={describeRow(row)} trailing={renderPill(row)} />
  );

  return (
    <ImportRowList rows={rows} renderRow={renderRow}>
      {addedIds.size + changedIds.size === 0 ? (
        <NoticeStrip
          tone="good"
          icon="check-circle"
          title="Nothing to import"
          message="Intray already has everything in this file."
        />
      ) : (
        <View className="flex-row flex-wrap gap-3">
          <CountCard label="New" count={addedIds.size} icon="account-plus-outline" tone="good" />
          <CountCard
            label="Changed"
            count={changedIds.size}
            icon="account-edit-outline"
            tone="warning"
          />
        </View>
      )}
      {ignoredColumns.length > 0 ? (
        <NoticeStrip title="Columns that are not imported" message={joinNames(ignoredColumns)} />
      ) : null}
      {preview.invitationCount > 0 ? (
        <NoticeStrip
          tone="action"
          icon="email-fast-outline"
          message={`A password code will be mailed to ${formatCount(preview.invitationCount, 'new member')}.`}
        />
      ) : null}
      {passwordCount > 0 ? (
        <Card>
          <SwitchRow
            label="Make first passwords"
            description={`For ${formatCount(passwordCount, 'new member')} without a recovery address`}
            value={withFirstPasswords}
            onChange={onChangeFirstPasswords}
          />
        </Card>
      ) : null}
      {addedUnits.length > 0 ? (
        <Card title={formatCount(addedUnits.length, 'new unit')}>
          <AppText tone="secondary">{joinNames(addedUnits)}</AppText>
        </Card>
      ) : null}
    </ImportRowList>
  );
};

function describeRow({ userId, role, title, unit, email, phone, recoveryEmail }) {
  const lines = [
    [userId, ROLE_LABELS[role], phone],
    [title, unit],
    [email, recoveryEmail],
  ];
  return lines
    .map((values) => values.filter(Boolean).join(' · '))
    .filter(Boolean)
    .join('\n');
}

const joinNames = (names) => createExcerpt(names.join(', '), MAX_NAME_LIST_LENGTH);

export default ImportPreview;
