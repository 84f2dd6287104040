import { View } from 'react-native';
import { PILL_TONE_CLASSES } from '../../theme/tones';
import Avatar from '../common/Avatar';
import Icon from '../common/Icon';

/** Only members get an initial, so that an outsider never looks like one. */
const MailAvatar = ({ name, isExternal }) =>
  isExternal ? (
    <View
      className={`h-10 w-10 items-center justify-center rounded-full ${PILL_TONE_CLASSES.warning.surface}`}
    >
      <Icon name="earth" size={22} tone="warning" />
    </View>
  ) : (
    <Avatar name={name} />
  );

export default MailAvatar;
