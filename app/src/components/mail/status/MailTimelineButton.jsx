import { useState } from 'react';
import { View } from 'react-native';
import { useDirectory } from '../../../store/directoryStore';
import { useCompany } from '../../../store/sessionStore';
import { formatInstant } from '../../../utils/format';
import { describeTimelineEvent } from '../../../utils/mailTimeline';
import AppButton from '../../common/AppButton';
import AppText from '../../common/AppText';
import IconTile from '../../common/IconTile';
import Sheet from '../../common/Sheet';

const MailTimelineButton = ({ timeline }) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AppButton
        variant="text"
        label="Timeline"
        onPress={() => setIsOpen(true)}
        className="-mr-4"
      />
      {isOpen ? (
        <Sheet title="Timeline" onClose={() => setIsOpen(false)}>
          <View>
            {timeline.map((event, index) => (
              <TimelineEvent key={index} event={event} isLast={index === timeline.length - 1} />
            ))}
          </View>
        </Sheet>
      ) : null}
    </>
  );
};

const TimelineEvent = ({ event, isLast }) => {
  const directory = useDirectory();
  const { timeZone } = useCompany();
  const { icon, tone, title } = describeTimelineEvent(event, { directory, timeZone });
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <IconTile icon={icon} tone={tone} />
        {isLast ? null : <View className="w-0.5 flex-1 bg-line dark:bg-line-dark" />}
      </View>
      <View className="flex-1 pb-4">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="meta">{formatInstant(event.at)}</AppText>
        {event.text ? <AppText>{event.text}</AppText> : null}
      </View>
    </View>
  );
};

export default MailTimelineButton;
