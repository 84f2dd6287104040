import { View } from 'react-native';
import AppText from './AppText';
import Touchable from './Touchable';

/** A rounded surface. With `onPress` it is one button, so it must not contain others. */
const Card = ({ title, isPadded = true, className = '', children, ...props }) => {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      className={`rounded-2xl bg-card shadow-soft android:shadow-black/50 dark:bg-card-dark ${isPadded ? 'gap-3 p-4' : ''} ${className}`}
      {...props}
    >
      {title ? (
        <AppText variant="rowTitle" role="heading">
          {title}
        </AppText>
      ) : null}
      {children}
    </Container>
  );
};

export default Card;
