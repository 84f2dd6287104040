import { addedReadersSchema } from '@intray/rules/reports/schemas.js';
import { useState } from 'react';
import { addReportRecipients } from '../../../store/reports/reportStore';
import { useCurrentMember } from '../../../store/sessionStore';
import { formatInstant } from '../../../utils/format';
import AppButton from '../../common/AppButton';
import Icon from '../../common/Icon';
import ListRow from '../../common/ListRow';
import MemberListSheet from '../../common/MemberListSheet';
import RowGroup from '../../common/RowGroup';
import ProfileLinkRow from '../../org/ProfileLinkRow';

const ReaderList = ({ report }) => {
  const { authorId, readers, externalEmails } = report;
  const canAddReaders = useCurrentMember().id === authorId && !report.withdrawnAt;
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <RowGroup>
        <ProfileLinkRow
          memberId={authorId}
          subtitle={`Filed: ${formatInstant(report.createdAt)}`}
        />
        {readers.map((reader) => (
          <ProfileLinkRow
            key={reader.memberId}
            memberId={reader.memberId}
            subtitle={describeReceipt(reader)}
            trailing={reader.confirmedAt ? <Icon name="check-circle" tone="good" /> : undefined}
          />
        ))}
        {externalEmails.map((address) => (
          <ListRow
            key={address}
            icon="earth"
            tone="warning"
            title={address}
            subtitle="Outside the company. Never sees comments."
          />
        ))}
      </RowGroup>
      {canAddReaders ? (
        <AppButton
          variant="outline"
          icon="account-plus-outline"
          label="Add readers"
          onPress={() => setIsAdding(true)}
        />
      ) : null}
      {isAdding ? <AddReadersSheet report={report} onClose={() => setIsAdding(false)} /> : null}
    </>
  );
};

const AddReadersSheet = ({ report, onClose }) => {
  const readerIds = [report.authorId, ...report.internalRecipientIds];
  return (
    <MemberListSheet
      title="Add readers"
      schema={addedReadersSchema}
      field={{
        name: 'internalRecipientIds',
        label: 'Readers',
        hint: 'They also see the comments and earlier versions.',
        isEligible: (member) => !readerIds.includes(member.id),
      }}
      submitLabel="Add"
      onSubmit={(internalRecipientIds) => addReportRecipients(report.id, { internalRecipientIds })}
      onClose={onClose}
    />
  );
};

function describeReceipt({ readAt, confirmedAt }) {
  if (!readAt) return 'Not read yet';
  const readText = `Read: ${formatInstant(readAt)}`;
  return confirmedAt ? `${readText}\nConfirmed: ${formatInstant(confirmedAt)}` : readText;
}

export default ReaderList;
