import { periodSchema } from '@intray/rules/reports/schemas.js';
import { useAppForm } from '../../hooks/useAppForm';
import FormSheet from '../common/FormSheet';
import PeriodFields from './PeriodFields';

/** Asks for `{from, to}`. Other props go to FormSheet. */
const PeriodSheet = ({ initialPeriod, ...sheetProps }) => {
  const form = useAppForm(periodSchema, initialPeriod);
  return (
    <FormSheet form={form} {...sheetProps}>
      <PeriodFields control={form.control} />
    </FormSheet>
  );
};

export default PeriodSheet;
