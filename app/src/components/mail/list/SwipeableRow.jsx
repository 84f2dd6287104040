import { useEffect, useLayoutEffect, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import SwipeButtons, { SWIPE_BUTTON_WIDTH } from './SwipeButtons';

const ACTIVATION_OFFSETS = [-12, 12];
const OPEN_THRESHOLD = 48;
const FULL_SWIPE_THRESHOLD = 220;
// A flick counts as the distance that it would cover in this time.
const VELOCITY_PROJECTION_SECONDS = 0.1;
const TIMING = { duration: 160 };

/**
 * A swipe reveals the actions of one side, and a full swipe runs the first of them. The list owns
 * `isOpen`, so that one row is open at a time. `itemKey` changes when FlashList recycles the row.
 * `children(isDisplaced)` renders the row, which must ignore presses while it is displaced.
 */
const SwipeableRow = ({
  itemKey,
  leadingActions,
  trailingActions,
  isEnabled,
  isOpen,
  onOpenChange,
  onAction,
  children,
}) => {
  const offset = useSharedValue(0);
  const [revealedSide, setRevealedSide] = useState(null);
  const [isFullSwipe, setIsFullSwipe] = useState(false);
  const actionsBySide = { leading: leadingActions, trailing: trailingActions };
  const openOffsetsBySide = {
    leading: leadingActions.length * SWIPE_BUTTON_WIDTH,
    trailing: -trailingActions.length * SWIPE_BUTTON_WIDTH,
  };

  useLayoutEffect(() => offset.set(0), [itemKey, offset]);

  useEffect(() => {
    if (revealedSide && !isOpen) offset.set(withTiming(0, TIMING));
  }, [revealedSide, isOpen, offset]);

  useAnimatedReaction(
    () => offset.get(),
    (current, previous) => {
      if (getSide(current) !== getSide(previous)) scheduleOnRN(setRevealedSide, getSide(current));
      if (isFullSwipeOffset(current) !== isFullSwipeOffset(previous)) {
        scheduleOnRN(setIsFullSwipe, isFullSwipeOffset(current));
      }
    },
  );

  function runAction(action) {
    onOpenChange(false);
    onAction(action);
  }

  function finishSwipe(releaseOffset, translation, velocity) {
    const side = getSide(releaseOffset);
    const projectedDistance = translation + velocity * VELOCITY_PROJECTION_SECONDS;
    const isOpening =
      getSide(projectedDistance) === side && Math.abs(projectedDistance) > OPEN_THRESHOLD;
    if (isFullSwipeOffset(releaseOffset)) runAction(actionsBySide[side][0]);
    else if (isOpening) offset.set(withTiming(openOffsetsBySide[side], TIMING));
    else onOpenChange(false);
  }

  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(ACTIVATION_OFFSETS)
    .failOffsetY(ACTIVATION_OFFSETS)
    .onStart(() => scheduleOnRN(onOpenChange, true))
    .onChange(({ changeX }) => {
      const nextOffset = offset.get() + changeX;
      const hasActions = Boolean(openOffsetsBySide[getSide(nextOffset)]);
      offset.set(hasActions ? nextOffset : 0);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      if (isCompleted) scheduleOnRN(finishSwipe, offset.get(), translationX, velocityX);
      else scheduleOnRN(onOpenChange, false);
    });

  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View className="overflow-hidden">
      {revealedSide ? (
        <SwipeButtons
          side={revealedSide}
          actions={actionsBySide[revealedSide]}
          isFullSwipe={isFullSwipe}
          onAction={runAction}
        />
      ) : null}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={slideStyle}>
          <View className="bg-card dark:bg-card-dark">{children(revealedSide !== null)}</View>
          {isOpen ? (
            <Pressable
              role="button"
              aria-label="Hide actions"
              onPress={() => onOpenChange(false)}
              className="absolute inset-0"
            />
          ) : null}
        </Animated.View>
      </GestureDetector>
    </View>
  );
};

function getSide(offset) {
  'worklet';
  if (!offset) return null;
  return offset > 0 ? 'leading' : 'trailing';
}

function isFullSwipeOffset(offset) {
  'worklet';
  return Math.abs(offset) > FULL_SWIPE_THRESHOLD;
}

export default SwipeableRow;
