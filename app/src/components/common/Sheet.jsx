import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import AppText from './AppText';
import FooterBar from './FooterBar';
import FormScrollView from './FormScrollView';
import Gradient from './Gradient';
import IconButton from './IconButton';
import Overlay from './Overlay';

const TOP_MARGIN = 24;

/** A bottom sheet with a gradient header. Mount it to show it. `footer` holds its buttons. */
const Sheet = ({ title, subtitle, onClose, footer, isPadded = true, children }) => {
  const insets = useSafeAreaInsets();
  const paddingBottom = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <Overlay label={title} onClose={onClose} className="justify-end">
      <View
        className="w-full max-w-xl shrink self-center overflow-hidden rounded-t-3xl bg-card dark:bg-card-dark"
        style={{ marginTop: insets.top + TOP_MARGIN, paddingBottom }}
      >
        <Gradient variant="sheet" className="flex-row items-center gap-3 p-4">
          <View className="flex-1">
            <AppText variant="heading" tone="inverse" role="heading" numberOfLines={2}>
              {title}
            </AppText>
            {subtitle ? <AppText tone="inverse">{subtitle}</AppText> : null}
          </View>
          <IconButton variant="onGradient" icon="close" label="Close" onPress={onClose} />
        </Gradient>
        <FormScrollView className="shrink grow-0" tabIndex={0}>
          <View className={isPadded ? 'gap-4 p-4' : 'py-2'}>{children}</View>
        </FormScrollView>
        {footer ? <FooterBar>{footer}</FooterBar> : null}
      </View>
    </Overlay>
  );
};

export default Sheet;
