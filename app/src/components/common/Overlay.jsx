import { useLayoutEffect, useState } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { getDevice } from '../../services/device';
import { answerConfirmation } from '../../store/confirmationStore';
import { recordModalDismissal, runAfterModalCloses } from '../../utils/modals';
import ConfirmHost from './ConfirmHost';
import ToastHost from './ToastHost';

/**
 * A modal layer over a dimmed screen. Mount it to show it. A native modal covers the app's own
 * dialog and toast, so it has hosts of its own. Toasts are at the top, clear of a sheet's fields.
 * iOS shows a second overlay only if it is a child of the first.
 */
const Overlay = ({ label, onClose, className = '', children }) => {
  const { AvoidingView } = getDevice().keyboard;
  const [canPresent, setCanPresent] = useState(false);
  useLayoutEffect(() => runAfterModalCloses(() => setCanPresent(true)), []);
  useLayoutEffect(() => recordModalDismissal, []);

  if (!canPresent) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => answerConfirmation(false) || onClose()}
    >
      <View className="flex-1 bg-black/50">
        <AvoidingView>
          <View className={`flex-1 ${className}`}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => onClose()}
              className="absolute inset-0"
            />
            {children}
          </View>
        </AvoidingView>
      </View>
      <ConfirmHost />
      <ToastHost position="top" />
    </Modal>
  );
};

export default Overlay;
