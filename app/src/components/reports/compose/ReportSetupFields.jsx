import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useAction } from '../../../hooks/useAction';
import { showToast, showWarningToast } from '../../../services/toasts';
import { findLastReportId } from '../../../store/reports/reportComposerState';
import { reportDrafts } from '../../../store/reports/reportDraftStore';
import { getDefaultReportTitle } from '../../../utils/reportComposerValues';
import AppButton from '../../common/AppButton';
import DateTimeInput from '../../fields/DateTimeInput';
import FieldFrame from '../../fields/FieldFrame';
import TextField from '../../fields/TextField';
import ReportKindField from './ReportKindField';

/** Form, date and title. The title follows the other two until the author changes it. */
const ReportSetupFields = ({ form, draftId }) => {
  const navigation = useNavigation();
  const { control, getValues, setValue } = form;
  const [reportDate, reportId] = useWatch({ control, name: ['reportDate', 'reportId'] });

  function changeSetup(changes) {
    const values = getValues();
    const hasDefaultTitle = values.title === getDefaultReportTitle(values);
    const title = hasDefaultTitle ? getDefaultReportTitle({ ...values, ...changes }) : values.title;
    Object.entries({ ...changes, title }).forEach(([name, value]) => setValue(name, value));
  }

  const [startFromLastReport, isLoading] = useAction(async () => {
    const copiedReportId = await findLastReportId(getValues());
    if (!copiedReportId) return showWarningToast('You have not filed a report like this yet');
    if (reportDrafts.getDraft(draftId)) showToast('What you had typed is kept in Drafts');
    navigation.replace('ReportCompose', { copiedReportId, reportDate });
  });

  return (
    <>
      {reportId ? null : (
        <View className="-mb-3">
          <ReportKindField form={form} onChange={changeSetup} />
          <AppButton
            variant="text"
            icon="content-copy"
            label="Start from my last report"
            isLoading={isLoading}
            onPress={startFromLastReport}
          />
        </View>
      )}
      <FieldFrame label="Date">
        <DateTimeInput
          mode="date"
          label="Date"
          value={reportDate}
          onChange={(date) => changeSetup({ reportDate: date })}
        />
      </FieldFrame>
      <TextField control={control} name="title" label="Title" isRequired />
    </>
  );
};

export default ReportSetupFields;
