import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useId, useState } from 'react';
import { AppState } from 'react-native';
import { getDevice } from '../services/device';

/**
 * Like `useState(null)`, for unlocked secure content. The value is cleared when the screen loses
 * focus or the app goes to the background, and screen capture is blocked while it is set.
 */
export function useSecureContent() {
  const navigation = useNavigation();
  const holderKey = useId();
  const [content, setContent] = useState(null);
  const isUnlocked = content !== null;
  const clearContent = useEffectEvent(() => setContent(null));

  useEffect(() => {
    if (!isUnlocked) return undefined;
    const { screenCapture } = getDevice();
    screenCapture.blockCapture(holderKey);
    const removeBlurListener = navigation.addListener('blur', () => clearContent());
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') clearContent();
    });
    return () => {
      removeBlurListener();
      appStateSubscription.remove();
      screenCapture.allowCapture(holderKey);
    };
  }, [isUnlocked, navigation, holderKey]);

  // An unlock request may finish after the member has left.
  function setVisibleContent(value) {
    const isVisible = navigation.isFocused() && AppState.currentState !== 'background';
    setContent(isVisible ? value : null);
  }

  return [content, setVisibleContent];
}
