import { useState } from 'react';
import { useCachedData } from '../../../hooks/useCachedData';
import { reportRevisionStore } from '../../../store/reports/reportStore';
import { formatInstant, formatPlainDate } from '../../../utils/format';
import AppText from '../../common/AppText';
import Card from '../../common/Card';
import Icon from '../../common/Icon';
import ListRow from '../../common/ListRow';
import Loaded from '../../common/Loaded';
import RowGroup from '../../common/RowGroup';
import AttachmentList from '../../files/AttachmentList';
import ReportContent from '../ReportContent';

const RevisionList = ({ report }) => {
  const [revisionId, setRevisionId] = useState(report.revisions[0].id);
  const source = useCachedData(reportRevisionStore, { id: report.id, revisionId });
  return (
    <>
      <RowGroup title={`Last edited: ${formatInstant(report.updatedAt)}`}>
        {report.revisions.map(({ id, version, createdAt }) => (
          <ListRow
            key={id}
            role="radio"
            aria-checked={id === revisionId}
            icon="history"
            title={`Version ${version}`}
            subtitle={formatInstant(createdAt)}
            trailing={id === revisionId ? <Icon name="check" tone="action" /> : null}
            onPress={() => setRevisionId(id)}
          />
        ))}
      </RowGroup>
      <Loaded source={source}>
        {(revision) => (
          <>
            <Card title={revision.title}>
              <AppText variant="meta">
                Version {revision.version} · {formatPlainDate(revision.reportDate)}
              </AppText>
              <ReportContent report={revision} />
            </Card>
            <AttachmentList files={revision.attachments} />
          </>
        )}
      </Loaded>
    </>
  );
};

export default RevisionList;
