import { View } from 'react-native';
import { confirmReport } from '../../store/reports/reportReceiptStore';
import AppButton from '../common/AppButton';
import NoticeStrip from '../common/NoticeStrip';

const ConfirmReportButton = ({ report, isConfirmed, className, ...buttonProps }) => (
  <View className={className}>
    {isConfirmed ? (
      <NoticeStrip icon="check-circle" tone="good" title="Confirmed" />
    ) : (
      <AppButton
        icon="check"
        label="Confirm"
        onPress={() => confirmReport(report)}
        {...buttonProps}
      />
    )}
  </View>
);

export default ConfirmReportButton;
