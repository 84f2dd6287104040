import { formatCount } from '@intray/rules/text.js';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { getDevice } from '../../services/device';
import { useCompany } from '../../store/sessionStore';
import { renderFirstPasswordSlips } from '../../templates/firstPasswordSlips';
import AppButton from '../common/AppButton';
import Card from '../common/Card';
import DetailRow from '../common/DetailRow';
import FooterBar from '../common/FooterBar';
import NoticeStrip from '../common/NoticeStrip';
import ImportRowList from './ImportRowList';

const ImportResult = ({ result, onDone }) => {
  const { addedUserIds, changedUserIds, invitationCount, firstPasswords } = result;
  const company = useCompany();
  const hasPasswords = firstPasswords.length > 0;
  const [printSlips, isPrinting] = useAction(() =>
    getDevice().printer.printHtml(renderFirstPasswordSlips(company, firstPasswords)),
  );

  return (
    <>
      <ImportRowList rows={firstPasswords} renderRow={(login) => <LoginCard {...login} />}>
        <NoticeStrip
          tone="good"
          icon="check-circle"
          title="Import complete"
          message={`${formatCount(addedUserIds.length, 'member')} added, ${changedUserIds.length} changed.`}
        />
        {invitationCount > 0 ? (
          <NoticeStrip
            tone="action"
            icon="email-fast-outline"
            message={`A password code is on its way to ${formatCount(invitationCount, 'member')}.`}
          />
        ) : null}
        {hasPasswords ? (
          <NoticeStrip
            icon="key-outline"
            title="These first passwords are shown only once"
            message="Print them now, and hand each person their slip."
          />
        ) : null}
      </ImportRowList>
      <FooterBar>
        <AppButton
          variant={hasPasswords ? 'outline' : 'primary'}
          label="Done"
          onPress={onDone}
          className="flex-1"
        />
        {hasPasswords ? (
          <AppButton
            icon="printer-outline"
            label="Print slips"
            isLoading={isPrinting}
            onPress={printSlips}
            className="flex-1"
          />
        ) : null}
      </FooterBar>
    </>
  );
};

const LoginCard = ({ name, userId, password }) => (
  <View className="px-4 pb-3">
    <Card title={name}>
      <DetailRow label="User ID" value={userId} />
      <DetailRow label="Password" value={password} />
    </Card>
  </View>
);

export default ImportResult;
