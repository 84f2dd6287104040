import DateTimeField from '../fields/DateTimeField';

const PeriodFields = (fieldProps) => (
  <>
    <DateTimeField name="from" label="First day" {...fieldProps} />
    <DateTimeField name="to" label="Last day" {...fieldProps} />
  </>
);

export default PeriodFields;
