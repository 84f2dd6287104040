import { createExcerpt } from '@intray/rules/text.js';
import { useWatch } from 'react-hook-form';
import { joinQuotedText } from '../../../utils/mailFormValues';
import ListRow from '../../common/ListRow';
import MenuButton from '../../common/MenuButton';
import RowGroup from '../../common/RowGroup';

/** The earlier mail that goes out under a reply or forward. */
const QuotedTextField = ({ form }) => {
  const quotedText = useWatch({ control: form.control, name: 'quotedText' });
  if (!quotedText) return null;

  const removeQuote = () => form.setValue('quotedText', '');

  function moveQuoteIntoBody() {
    form.setValue('body', joinQuotedText(form.getValues()));
    removeQuote();
  }

  const actions = [
    { label: 'Edit in the message', icon: 'pencil-outline', onPress: moveQuoteIntoBody },
    { label: 'Leave it out', icon: 'close', tone: 'danger', onPress: removeQuote },
  ];
  return (
    <RowGroup>
      <ListRow
        icon="format-quote-close"
        tone="secondary"
        title="Earlier mail included"
        subtitle={createExcerpt(quotedText.replace(/^>+|^-{5}.*/gm, ''), 80)}
        accessory={<MenuButton variant="plain" label="Change the earlier mail" actions={actions} />}
      />
    </RowGroup>
  );
};

export default QuotedTextField;
