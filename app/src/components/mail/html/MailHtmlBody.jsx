import { HTML_ATTRIBUTES } from '@intray/rules/incomingMail/htmlAttributes.js';
import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useInlineImages } from '../../../hooks/mail/useInlineImages';
import { getDevice } from '../../../services/device';
import { showWarningToast } from '../../../services/toasts';
import { renderMailDocument } from '../../../templates/mailDocument';
import { MAIL_DOCUMENT_SCRIPT } from '../../../templates/mailDocumentScript';
import { usePalette } from '../../../theme/usePalette';
import NoticeStrip from '../../common/NoticeStrip';
import { openMailLink } from './openMailLink';
import QuotedHistoryToggle from './QuotedHistoryToggle';

const INITIAL_HEIGHT = 48;
// A taller WebView can exhaust a phone's graphics memory, so a longer mail scrolls inside it.
const MAX_HEIGHT = 20_000;

/** Shows `mail.html` at its full height, for use inside a scrolling screen. */
const MailHtmlBody = ({ mail }) => <HtmlBodyContent key={mail.id} mail={mail} />;

const HtmlBodyContent = ({ mail }) => {
  const { HtmlViewer } = getDevice();
  const { isDark } = usePalette();
  const { fontScale } = useWindowDimensions();
  const imageUrlsByFileId = useInlineImages(mail);
  const [height, setHeight] = useState(INITIAL_HEIGHT);
  const [showsRemoteImages, setShowsRemoteImages] = useState(false);
  const [showsHistory, setShowsHistory] = useState(false);

  const documentHtml = useMemo(() => {
    const options = { isDark, fontScale, imageUrlsByFileId, showsRemoteImages, showsHistory };
    return renderMailDocument(mail.html, options);
  }, [mail.html, isDark, fontScale, imageUrlsByFileId, showsRemoteImages, showsHistory]);

  function handleMessage(text) {
    const message = JSON.parse(text);
    if (message.url) openMailLink(message.url).catch(showBrokenLinkToast);
    else setHeight(Math.min(Math.max(message.height, 1), MAX_HEIGHT));
  }

  return (
    <View className="gap-2">
      {mail.hasRemoteImages && !showsRemoteImages ? (
        <NoticeStrip
          icon="image-off-outline"
          tone="action"
          message="Hidden for privacy"
          actions={[{ label: 'Show images', onPress: () => setShowsRemoteImages(true) }]}
        />
      ) : null}
      <HtmlViewer
        label="Mail content"
        html={documentHtml}
        script={MAIL_DOCUMENT_SCRIPT}
        height={height}
        onMessage={handleMessage}
      />
      {mail.html.includes(` ${HTML_ATTRIBUTES.quoted}="`) ? (
        <QuotedHistoryToggle
          isExpanded={showsHistory}
          onPress={() => setShowsHistory(!showsHistory)}
        />
      ) : null}
    </View>
  );
};

const showBrokenLinkToast = () => showWarningToast('This link cannot be opened');

export default MailHtmlBody;
