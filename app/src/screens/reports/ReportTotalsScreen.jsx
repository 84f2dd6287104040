import EmptyNotice from '../../components/common/EmptyNotice';
import Loaded from '../../components/common/Loaded';
import Screen from '../../components/common/Screen';
import TotalsExplorer from '../../components/reports/totals/TotalsExplorer';
import { useCachedData } from '../../hooks/useCachedData';
import { openScreen } from '../../services/navigation';
import { reportFormStore } from '../../store/reports/reportFormStore';
import { useCurrentMember } from '../../store/sessionStore';

const hasNumberField = (form) => form.fields.some(({ type }) => type === 'number');

const ReportTotalsScreen = () => (
  <Screen title="Totals">
    <Loaded source={useCachedData(reportFormStore)}>
      {(forms) =>
        forms.some(hasNumberField) ? (
          <TotalsExplorer forms={forms.filter(hasNumberField)} />
        ) : (
          <NoNumberFields />
        )
      }
    </Loaded>
  </Screen>
);

const NoNumberFields = () => {
  const isAdmin = useCurrentMember().role === 'admin';
  return (
    <EmptyNotice
      icon="chart-bar"
      title="Nothing to add up yet"
      message="Totals sum the number fields of a report form. An administrator can add such a form."
      action={isAdmin && { label: 'Report forms', onPress: () => openScreen('ReportForms') }}
    />
  );
};

export default ReportTotalsScreen;
