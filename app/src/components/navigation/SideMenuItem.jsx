import { View } from 'react-native';
import { TILE_TONE_CLASSES } from '../../theme/tones';
import CountBadge from '../common/CountBadge';
import ListRow from '../common/ListRow';

const SideMenuItem = ({ label, count, isActive, ...rowProps }) => (
  <View className={`rounded-xl ${isActive ? TILE_TONE_CLASSES.brand : ''}`}>
    <ListRow
      title={label}
      tone={isActive ? 'brand' : 'secondary'}
      trailing={<CountBadge count={count} tone="action" />}
      {...rowProps}
    />
  </View>
);

export default SideMenuItem;
