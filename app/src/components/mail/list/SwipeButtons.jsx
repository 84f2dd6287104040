import { View } from 'react-native';
import { SOLID_TONE_CLASSES } from '../../../theme/tones';
import AppText from '../../common/AppText';
import Icon from '../../common/Icon';
import Touchable from '../../common/Touchable';

export const SWIPE_BUTTON_WIDTH = 76;

const DIRECTION_CLASSES = { leading: 'flex-row', trailing: 'flex-row-reverse' };

/** Fills the space behind a swiped row, starting from the edge of `side`. */
const SwipeButtons = ({ side, actions, isFullSwipe, onAction }) => {
  const visibleActions = isFullSwipe ? actions.slice(0, 1) : actions;
  return (
    <View className={`absolute inset-0 ${DIRECTION_CLASSES[side]}`}>
      {visibleActions.map((action, index) => (
        <View
          key={action.label}
          className={`${DIRECTION_CLASSES[side]} ${SOLID_TONE_CLASSES[action.tone]} ${index === visibleActions.length - 1 ? 'grow' : ''}`}
        >
          <Touchable
            aria-label={action.label}
            onPress={() => onAction(action)}
            className="items-center justify-center gap-1"
            style={{ width: SWIPE_BUTTON_WIDTH }}
          >
            <Icon name={action.icon} size={22} tone="inverse" />
            <AppText variant="meta" tone="inverse" numberOfLines={1}>
              {action.shortLabel ?? action.label}
            </AppText>
          </Touchable>
        </View>
      ))}
    </View>
  );
};

export default SwipeButtons;
