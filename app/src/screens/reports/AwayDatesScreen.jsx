import { countPeriodDays } from '@intray/rules/reports/periods.js';
import { formatCount } from '@intray/rules/text.js';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import IconButton from '../../components/common/IconButton';
import ListRow from '../../components/common/ListRow';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import PeriodSheet from '../../components/reports/PeriodSheet';
import { useCompanyDate } from '../../hooks/useCompanyDate';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { usePagedList } from '../../hooks/usePagedList';
import {
  addAwayPeriod,
  awayPeriodStore,
  deleteAwayPeriod,
} from '../../store/reports/awayDateStore';
import { formatPeriod } from '../../utils/reportFormat';

const AwayDatesScreen = () => {
  const list = usePagedList(awayPeriodStore);
  const { today } = useCompanyDate();
  const [newPeriod, setNewPeriod] = useState(null);
  const startPeriod = () => setNewPeriod({ id: randomUUID(), from: today, to: today });

  return (
    <Screen
      title="Away dates"
      actions={
        <IconButton variant="primary" icon="plus" label="Add away dates" onPress={startPeriod} />
      }
    >
      <PagedList
        list={list}
        header={
          <AppText tone="secondary" className="p-4">
            On these days you owe no daily report and get no reminder. Your head sees you as away.
          </AppText>
        }
        renderItem={(period) => <AwayPeriodCard period={period} isPast={period.to < today} />}
        empty={{
          icon: 'airplane',
          title: 'No away dates',
          message: 'Add leave, sick days or training, also afterwards.',
          action: { label: 'Add dates', icon: 'plus', onPress: startPeriod },
        }}
      />
      {newPeriod ? (
        <PeriodSheet
          title="Add away dates"
          submitLabel="Save"
          initialPeriod={newPeriod}
          onSubmit={addAwayPeriod}
          onClose={() => setNewPeriod(null)}
        />
      ) : null}
    </Screen>
  );
};

const AwayPeriodCard = ({ period, isPast }) => {
  const title = formatPeriod(period);
  const confirmation = {
    title: 'Delete these away dates?',
    message: `Daily reports are due again for ${title}.`,
    confirmLabel: 'Delete',
  };
  const [deletePeriod] = useConfirmedAction(confirmation, () => deleteAwayPeriod(period.id));
  return (
    <Card isPadded={false} className="mx-4 mb-3">
      <ListRow
        icon="airplane"
        tone={isPast ? 'secondary' : 'action'}
        title={title}
        subtitle={`${formatCount(countPeriodDays(period), 'day')}${isPast ? ' · Past' : ''}`}
        accessory={
          <IconButton
            variant="plain"
            icon="delete-outline"
            label={`Delete ${title}`}
            onPress={deletePeriod}
          />
        }
      />
    </Card>
  );
};

export default AwayDatesScreen;
