import { View } from 'react-native';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** The bordered box of an input. With `onPress` it is a button that opens a picker. */
const InputBox = ({ icon, hasError, isFocused, className = '', children, ...props }) => {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      className={`min-h-12 flex-row items-center rounded-xl border bg-card pl-3 pr-1 dark:bg-card-dark ${getBorderClasses(hasError, isFocused)} ${className}`}
      {...props}
    >
      {icon ? (
        <View className="mr-2">
          <Icon name={icon} />
        </View>
      ) : null}
      {children}
    </Container>
  );
};

function getBorderClasses(hasError, isFocused) {
  if (hasError) return 'border-danger dark:border-danger-dark';
  if (isFocused) return 'border-action dark:border-action-dark';
  return 'border-secondary/30 dark:border-secondary';
}

export default InputBox;
