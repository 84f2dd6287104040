import SharedAddressesScreen from '../../../screens/incomingMail/SharedAddressesScreen';

export const incomingMailStack = { screens: { SharedAddresses: SharedAddressesScreen } };
