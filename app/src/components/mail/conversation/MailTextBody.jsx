import { splitQuotedHistory } from '@intray/rules/mail/quoting.js';
import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import AppText from '../../common/AppText';
import LinkedText from '../../common/LinkedText';
import QuotedHistoryToggle from '../html/QuotedHistoryToggle';

const QUOTE_MARKER_PATTERN = /^> ?/gm;

const MailTextBody = ({ body, isSelectable = true }) => {
  const { text, quotedText } = useMemo(() => splitQuotedHistory(body.trimEnd()), [body]);
  const [showsHistory, setShowsHistory] = useState(false);
  if (!text) return <AppText tone="secondary">This mail has no text.</AppText>;
  return (
    <View>
      <LinkedText text={text} selectable={isSelectable} />
      {quotedText ? (
        <QuotedHistoryToggle
          isExpanded={showsHistory}
          onPress={() => setShowsHistory(!showsHistory)}
        />
      ) : null}
      {showsHistory ? (
        <View className="border-l-2 border-line pl-3 dark:border-secondary">
          <LinkedText
            variant="body"
            text={quotedText.replace(QUOTE_MARKER_PATTERN, '')}
            selectable={isSelectable}
          />
        </View>
      ) : null}
    </View>
  );
};

export default memo(MailTextBody);
