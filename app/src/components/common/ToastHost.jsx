import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { getDevice } from '../../services/device';
import AppButton from './AppButton';
import AppText from './AppText';
import Icon from './Icon';

// Clears the tab bar and a screen's footer.
const BOTTOM_MARGIN = 84;
// Clears the Close button of a full-height sheet.
const TOP_MARGIN = 92;
// The default animation slides the toast across the footer, where it would intercept a tap.
const NO_ANIMATION = { type: 'timing', duration: 0 };

const ToastHost = ({ position = 'bottom' }) => {
  const { useKeyboardHeight } = getDevice().keyboard;
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS.
  const coveredHeight = Math.max(insets.bottom, useKeyboardHeight());
  return (
    <Toast
      config={TOAST_CONFIG}
      type="app"
      position={position}
      topOffset={insets.top + TOP_MARGIN}
      bottomOffset={coveredHeight + BOTTOM_MARGIN}
      keyboardOffset={0}
      animationConfig={NO_ANIMATION}
    />
  );
};

const ToastCard = ({ message, icon, tone, action, onHide }) => (
  <View
    role="alert"
    className="min-h-12 w-[92%] max-w-md flex-row items-center gap-3 rounded-xl border border-line bg-card pl-4 shadow-soft dark:border-secondary dark:bg-card-dark"
  >
    <Icon name={icon} tone={tone} />
    <AppText variant="label" tone="title" numberOfLines={4} className="my-3 flex-1 pr-2">
      {message}
    </AppText>
    {action ? (
      <AppButton
        variant="text"
        label={action.label}
        onPress={() => {
          onHide();
          action.onPress();
        }}
      />
    ) : null}
  </View>
);

const TOAST_CONFIG = {
  app: ({ isVisible, props, hide }) => (isVisible ? <ToastCard {...props} onHide={hide} /> : null),
};

export default ToastHost;
