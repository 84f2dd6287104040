import { View } from 'react-native';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';

/** Introduces a person or a company. Empty `details` are skipped. */
const IdentityCard = ({ name, details, leading = <Avatar name={name} size="large" /> }) => (
  <Card className="flex-row items-center">
    {leading}
    <View className="flex-1">
      <AppText variant="heading">{name}</AppText>
      {details.filter(Boolean).map((detail, index) => (
        <AppText key={index} tone="secondary">
          {detail}
        </AppText>
      ))}
    </View>
  </Card>
);

export default IdentityCard;
