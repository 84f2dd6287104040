import { View } from 'react-native';
import { openScreen } from '../../services/navigation';
import { useReportDrafts } from '../../store/reports/reportDraftStore';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconTile from '../common/IconTile';

const DutyCard = ({ duty, date, now }) => {
  const { formId, formName, dueTime, reportId } = duty;
  const draft = useReportDrafts().find(
    ({ values }) => values.form?.id === formId && values.reportDate === date,
  );
  const isOverdue = new Date(duty.dueAt) < now;
  const { icon, tone, title, description, screen, params } = reportId
    ? {
        icon: 'check',
        tone: 'good',
        title: "Today's report is filed",
        description: formName,
        screen: 'Report',
        params: { id: reportId },
      }
    : {
        icon: 'pencil',
        tone: isOverdue ? 'warning' : 'brand',
        title: "Today's report is due",
        description: `${formName} · ${isOverdue ? 'was due at' : 'by'} ${dueTime}${draft ? ' · draft saved' : ''}`,
        screen: 'ReportCompose',
        params: draft ? { id: draft.id } : { formId, reportDate: date },
      };

  return (
    <Card onPress={() => openScreen(screen, params)} className="flex-row items-center">
      <IconTile icon={icon} tone={tone} size="medium" isSolid />
      <View className="flex-1">
        <AppText variant="rowTitle">{title}</AppText>
        <AppText tone="secondary">{description}</AppText>
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
};

export default DutyCard;
