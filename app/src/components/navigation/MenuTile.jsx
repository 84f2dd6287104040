import Gradient from '../common/Gradient';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const MenuTile = ({ label, onPress }) => (
  <Touchable aria-label={label} onPress={onPress} className="overflow-hidden rounded-xl">
    <Gradient className="h-11 w-11 items-center justify-center">
      <Icon name="menu" size={24} tone="inverse" />
    </Gradient>
  </Touchable>
);

export default MenuTile;
