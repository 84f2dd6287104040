import { format } from 'date-fns';
import { View } from 'react-native';
import { useCompanyDate } from '../../hooks/useCompanyDate';
import { useCompany, useCurrentMember } from '../../store/sessionStore';
import AppText from '../common/AppText';
import Gradient from '../common/Gradient';
import IconTile from '../common/IconTile';

const GreetingCard = () => {
  const member = useCurrentMember();
  const company = useCompany();
  const { now } = useCompanyDate();
  return (
    <View className="overflow-hidden rounded-2xl">
      <Gradient className="flex-row items-center gap-4 p-5">
        <View className="flex-1 gap-0.5">
          <AppText tone="inverse">{getGreeting(now.getHours())}</AppText>
          <AppText variant="figure" tone="inverse">
            {member.name}
          </AppText>
          <AppText variant="meta" tone="inverse">
            {format(now, 'EEEE, MMMM d')} · {company.name}
          </AppText>
        </View>
        <IconTile icon="tray-full" tone="inverse" size="medium" />
      </Gradient>
    </View>
  );
};

function getGreeting(hour) {
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export default GreetingCard;
