import { useController } from 'react-hook-form';
import FieldFrame from './FieldFrame';
import SwitchRow from './SwitchRow';

const SwitchField = ({ control, name, ...rowProps }) => {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error}>
      <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />
    </FieldFrame>
  );
};

export default SwitchField;
