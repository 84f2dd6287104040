import { listFilledFields } from '@intray/rules/reports/layout.js';
import AppText from '../common/AppText';
import Divider from '../common/Divider';
import LinkedText from '../common/LinkedText';
import FormValues from '../forms/FormValues';
import ReportFigures from './ReportFigures';

/** The figures, other fields and body of a report, as rows for a Card. */
const ReportContent = ({ report }) => {
  const fields = listFilledFields(report);
  const otherFields = fields.filter(({ type }) => type !== 'number');
  if (fields.length === 0 && !report.body) return <AppText tone="secondary">No text</AppText>;
  return (
    <>
      <ReportFigures figures={fields.filter(({ type }) => type === 'number')} />
      <FormValues fields={otherFields} values={report.values} />
      {otherFields.length > 0 && report.body ? <Divider /> : null}
      {report.body ? <LinkedText text={report.body} /> : null}
    </>
  );
};

export default ReportContent;
