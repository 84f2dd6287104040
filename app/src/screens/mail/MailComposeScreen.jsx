import { isEditable } from '@intray/rules/mail/states.js';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import LoadPlaceholder from '../../components/common/LoadPlaceholder';
import Screen from '../../components/common/Screen';
import MailComposer from '../../components/mail/compose/MailComposer';
import { useLoadOnce } from '../../hooks/useLoadOnce';
import { loadMailComposerState } from '../../store/mail/mailComposerState';

/** Params: `{id, sendNow}` for a draft, `{sourceId, mode}` for a reply or forward, or `{to}`. */
const MailComposeScreen = ({ navigation, route: { params } }) => {
  const [id] = useState(() => params.id ?? randomUUID());
  const { data, error, refresh } = useLoadOnce(() => loadMailComposerState(params));
  // A notification about a draft may be opened after that draft was submitted again.
  const isSubmitted = data?.serverCopy !== undefined && !isEditable(data.serverCopy);

  useEffect(() => {
    if (isSubmitted) navigation.replace('MailThread', { id });
  }, [isSubmitted, navigation, id]);

  return data && !isSubmitted ? (
    <MailComposer
      id={id}
      initialValues={data.values}
      serverCopy={data.serverCopy}
      sendNow={params.sendNow}
    />
  ) : (
    <Screen title="Mail">
      <LoadPlaceholder error={error} onRetry={refresh} />
    </Screen>
  );
};

export default MailComposeScreen;
