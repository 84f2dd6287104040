import { formatCount } from '@intray/rules/text.js';
import EmptyNotice from '../../components/common/EmptyNotice';
import IconButton from '../../components/common/IconButton';
import ListRow from '../../components/common/ListRow';
import Loaded from '../../components/common/Loaded';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import { REPORT_TYPES } from '../../constants/reportTypes';
import { useCachedData } from '../../hooks/useCachedData';
import { openScreen } from '../../services/navigation';
import { useDirectory } from '../../store/directoryStore';
import { reportFormStore } from '../../store/reports/reportFormStore';

const openEditor = (reportForm) => openScreen('ReportFormEditor', { reportForm });

const ReportFormsScreen = () => {
  const source = useCachedData(reportFormStore);
  return (
    <Screen
      title="Report forms"
      actions={<IconButton variant="primary" icon="plus" label="New form" onPress={openEditor} />}
    >
      <ScrollBody onRefresh={source.refresh}>
        <Loaded source={source}>
          {(forms) => <FormRows forms={forms.filter((form) => !form.isRetired)} />}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
};

const FormRows = ({ forms }) => {
  const { findUnit } = useDirectory();
  if (forms.length === 0) {
    return (
      <EmptyNotice
        icon="form-select"
        title="No report forms yet"
        message="A form gives reports the same fields, so that they can be added up. A daily one can be a duty."
        action={{ label: 'Create a form', icon: 'plus', onPress: openEditor }}
      />
    );
  }

  function describeForm({ type, fields, duty }) {
    const summary = `${REPORT_TYPES[type].label} · ${formatCount(fields.length, 'field')}`;
    const unitNames = (duty?.unitIds ?? []).map((id) => findUnit(id)?.name).filter(Boolean);
    if (unitNames.length === 0) return summary;
    return `${summary}\nDue by ${duty.dueTime} from ${unitNames.join(', ')}`;
  }

  return (
    <RowGroup>
      {forms.map((form) => (
        <ListRow
          key={form.id}
          icon={REPORT_TYPES[form.type].icon}
          tone={REPORT_TYPES[form.type].tone}
          title={form.name}
          subtitle={describeForm(form)}
          onPress={() => openEditor(form)}
        />
      ))}
    </RowGroup>
  );
};

export default ReportFormsScreen;
