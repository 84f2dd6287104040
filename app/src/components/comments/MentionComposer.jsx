import { MAX_COMMENT_LENGTH } from '@intray/rules/limits.js';
import { matchesSearchQuery } from '@intray/rules/search.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useDirectory } from '../../store/directoryStore';
import { useCurrentMember } from '../../store/sessionStore';
import IconButton from '../common/IconButton';
import InputBox from '../fields/InputBox';
import PlainInput from '../fields/PlainInput';
import SuggestionList from '../fields/SuggestionList';

const MAX_SUGGESTION_COUNT = 3;
const OPEN_MENTION_PATTERN = /(?:^|\s)@([^\s@]*)$/;

/**
 * A text box with a send button and @mention completion among `memberIds`. `form` holds
 * `{text, mentionIds}`. `leading` and `accessory` are buttons before the box and inside it.
 */
const MentionComposer = ({ form, label, memberIds, onSend, isSending, leading, accessory }) => {
  const { field } = useController({ control: form.control, name: 'text' });
  const { ref, value: text, onChange } = field;
  const directory = useDirectory();
  const currentMember = useCurrentMember();
  // Counted from the end, which stays correct while text is typed at the caret.
  const [caretOffset, setCaretOffset] = useState(0);

  const caretIndex = Math.max(0, text.length - caretOffset);
  const query = OPEN_MENTION_PATTERN.exec(text.slice(0, caretIndex))?.[1];
  const suggestions = (query === undefined ? [] : directory.listActiveMembers(memberIds))
    .filter((member) => member.id !== currentMember.id)
    .filter((member) => matchesSearchQuery(member.name, query))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((member) => ({
      key: member.id,
      title: member.name,
      subtitle: directory.describeMember(member),
    }));

  function changeText(nextText, addedMentionIds = []) {
    const mentionIds = [...new Set([...form.getValues('mentionIds'), ...addedMentionIds])];
    const isStillNamed = (id) => nextText.includes(`@${directory.getMember(id).name}`);
    form.setValue('mentionIds', mentionIds.filter(isStillNamed));
    onChange(nextText);
  }

  function insertMention({ key: memberId, title: name }) {
    const before = text.slice(0, caretIndex - query.length);
    changeText(`${before}${name} ${text.slice(caretIndex)}`, [memberId]);
    form.setFocus('text');
  }

  return (
    <View className="border-t border-line bg-card dark:border-line-dark dark:bg-card-dark">
      <View className="w-full max-w-3xl gap-2 self-center p-2">
        <SuggestionList suggestions={suggestions} onSelect={insertMention} />
        <View className="flex-row items-end gap-2">
          {leading}
          <InputBox className="flex-1">
            <PlainInput
              ref={ref}
              multiline
              aria-label={label}
              placeholder={label}
              value={text}
              maxLength={MAX_COMMENT_LENGTH}
              onChangeText={changeText}
              onSelectionChange={({ nativeEvent }) =>
                setCaretOffset(
                  Math.max(0, form.getValues('text').length - nativeEvent.selection.end),
                )
              }
              className="max-h-32 min-h-11"
            />
            {accessory}
          </InputBox>
          <IconButton
            variant="primary"
            icon="send"
            label="Send"
            disabled={text.trim() === ''}
            isLoading={isSending}
            onPress={onSend}
          />
        </View>
      </View>
    </View>
  );
};

export default MentionComposer;
