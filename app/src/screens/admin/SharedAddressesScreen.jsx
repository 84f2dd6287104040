import { useState } from 'react';
import SharedAddressRow from '../../components/admin/SharedAddressRow';
import SharedAddressSheet from '../../components/admin/SharedAddressSheet';
import AppText from '../../components/common/AppText';
import EmptyNotice from '../../components/common/EmptyNotice';
import IconButton from '../../components/common/IconButton';
import Loaded from '../../components/common/Loaded';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScrollBody from '../../components/common/ScrollBody';
import { useCachedData } from '../../hooks/useCachedData';
import { sharedAddressStore } from '../../store/sharedAddressStore';

const EXPLANATION =
  'Mail to an address such as sales@ or help@ goes to the inbox of each of its members.';

const SharedAddressesScreen = () => {
  const source = useCachedData(sharedAddressStore);
  const [sheet, setSheet] = useState(null);
  const openNewAddress = () => setSheet({});

  return (
    <Screen
      title="Shared addresses"
      actions={
        <IconButton variant="primary" icon="plus" label="New address" onPress={openNewAddress} />
      }
    >
      <Loaded source={source}>
        {({ items }) => (
          <ScrollBody onRefresh={source.refresh}>
            {items.length === 0 ? (
              <EmptyNotice
                icon="at"
                title="No shared addresses yet"
                message={EXPLANATION}
                action={{ label: 'Add an address', icon: 'plus', onPress: openNewAddress }}
              />
            ) : (
              <>
                <AppText tone="secondary">{EXPLANATION}</AppText>
                <RowGroup>
                  {items.map((sharedAddress) => (
                    <SharedAddressRow
                      key={sharedAddress.id}
                      sharedAddress={sharedAddress}
                      onPress={() => setSheet({ sharedAddress })}
                    />
                  ))}
                </RowGroup>
              </>
            )}
          </ScrollBody>
        )}
      </Loaded>
      {sheet ? <SharedAddressSheet {...sheet} onClose={() => setSheet(null)} /> : null}
    </Screen>
  );
};

export default SharedAddressesScreen;
