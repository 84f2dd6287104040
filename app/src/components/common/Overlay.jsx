import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { answerConfirmation } from '../../store/overlayStore';
import ConfirmHost from './ConfirmHost';
import ToastHost from './ToastHost';

/**
 * A modal layer over a dimmed screen. Mount it to show it. A native modal covers the app's own
 * dialog and toast, so it has hosts of its own. Toasts are at the top, clear of a sheet's fields.
 */
const Overlay = ({ label, onClose, className = '', children }) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={label}
    animationType="fade"
    supportedOrientations={['portrait', 'landscape']}
    onRequestClose={() => answerConfirmation(false) || onClose()}
  >
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-black/50">
      <View className={`flex-1 ${className}`}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          className="absolute inset-0"
        />
        {children}
      </View>
    </KeyboardAvoidingView>
    <ConfirmHost />
    <ToastHost position="top" />
  </Modal>
);

export default Overlay;
