import { View } from 'react-native';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** A field's label above `children`, and its react-hook-form `error` or its `hint` below. */
const FieldFrame = ({ label, isRequired, hint, error, children }) => {
  const errorMessage = getFirstMessage(error);
  return (
    <View className="gap-1.5">
      {label ? (
        <AppText variant="label">
          {label}
          {isRequired ? <AppText tone="danger"> *</AppText> : null}
        </AppText>
      ) : null}
      {children}
      {errorMessage ? (
        <View role="alert" className="flex-row items-center gap-1">
          <Icon name="alert-circle" size={14} tone="danger" />
          <AppText variant="meta" tone="danger" className="flex-1">
            {errorMessage}
          </AppText>
        </View>
      ) : null}
      {hint && !errorMessage ? <AppText variant="meta">{hint}</AppText> : null}
    </View>
  );
};

// The error of a list field is a sparse array when single items are invalid.
const getFirstMessage = (error) =>
  error?.message ??
  error?.root?.message ??
  (Array.isArray(error) ? error.find(Boolean)?.message : null);

export default FieldFrame;
