import { formatCount } from '@intray/rules/text.js';
import ListRow from '../common/ListRow';
import NoticeStrip from '../common/NoticeStrip';
import RowGroup from '../common/RowGroup';
import ScrollBody from '../common/ScrollBody';

const ImportErrors = ({ preview: { errors, errorCount } }) => (
  <ScrollBody>
    <NoticeStrip
      tone="danger"
      title={`${formatCount(errorCount, 'problem')} in this file`}
      message="Nothing is imported until every row is right. Correct the file and choose it again."
    />
    <RowGroup title={errorCount > errors.length ? `The first ${errors.length}` : undefined}>
      {errors.map(({ row, message }, index) => (
        <ListRow
          key={index}
          icon="table-row"
          tone="danger"
          title={`Row ${row}`}
          subtitle={message}
        />
      ))}
    </RowGroup>
  </ScrollBody>
);

export default ImportErrors;
