import { isExternalAddress } from '@intray/rules/addresses.js';
import { parseRecipientList } from '@intray/rules/recipientList.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { usePendingInput } from '../../hooks/useAppForm';
import { useDirectory } from '../../store/directoryStore';
import { useCompany } from '../../store/sessionStore';
import { findRecipientSuggestions } from '../../utils/recipientSuggestions';
import RemovablePill from '../common/RemovablePill';
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';
import PlainInput from './PlainInput';
import SuggestionList from './SuggestionList';

const ENTRY_END_PATTERN = /@.*[,;\s]$/;

/**
 * Recipients as chips, completed from members, units, My Groups and `recentAddresses`.
 * With `kind` 'member' the value is a list of member ids. With 'address' it is a list of mail
 * addresses, which may also be typed or pasted. `isEligible(member)` narrows the suggestions.
 */
const RecipientField = ({
  control,
  name,
  label,
  kind = 'member',
  placeholder = kind === 'member' ? 'Name, unit or group' : 'Name or address',
  isEligible = () => true,
  recentAddresses = [],
  ...frameProps
}) => {
  const { field, fieldState } = useController({ control, name });
  const { ref, value: values, onChange } = field;
  const directory = useDirectory();
  const [text, setText] = useState('');
  const [textError, setTextError] = useState(null);
  const [isFocused, setIsFocused] = useState(false);

  const suggestions = text.trim()
    ? findRecipientSuggestions(text, {
        directory,
        isEligible,
        recentAddresses,
        selectedValues: values,
        toValue: (member) => (kind === 'member' ? member.id : member.email),
      })
    : [];

  function addValues(addedValues) {
    onChange([...new Set([...values, ...addedValues])]);
    setText('');
    setTextError(null);
  }

  const parseAddresses = (input) => (kind === 'address' ? parseRecipientList(input).addresses : []);

  function changeText(input) {
    const addresses = ENTRY_END_PATTERN.test(input) ? parseAddresses(input) : [];
    if (addresses.length > 0) return addValues(addresses);
    setText(input);
    setTextError(null);
  }

  /** Turns the typed text into chips. Returns false, and shows why, if it names no recipient. */
  function commitText() {
    const addresses = parseAddresses(text);
    const isValid = addresses.length > 0 || !/[^\s,;]/.test(text);
    if (addresses.length > 0) addValues(addresses);
    if (!isValid) setTextError({ message: describeInvalidText(text, kind) });
    return isValid;
  }
  usePendingInput(control, commitText);

  function acceptBestMatch() {
    if (parseAddresses(text).length === 0 && suggestions.length > 0)
      addValues(suggestions[0].values);
    else commitText();
  }

  return (
    <FieldFrame label={label} error={textError ?? fieldState.error} {...frameProps}>
      <InputBox
        hasError={fieldState.invalid || textError !== null}
        isFocused={isFocused}
        className="flex-wrap gap-x-1.5"
      >
        {values.map((value) => (
          <RecipientPill
            key={value}
            kind={kind}
            value={value}
            onRemove={() => onChange(values.filter((item) => item !== value))}
          />
        ))}
        <PlainInput
          ref={ref}
          aria-label={label}
          placeholder={values.length > 0 ? 'Add' : placeholder}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={acceptBestMatch}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            if (suggestions.length === 0) commitText();
          }}
          submitBehavior="submit"
          inputMode={kind === 'address' ? 'email' : 'text'}
          autoCapitalize="none"
          autoCorrect={false}
          className="min-h-11 min-w-24"
        />
      </InputBox>
      <SuggestionList suggestions={suggestions} onSelect={(item) => addValues(item.values)} />
    </FieldFrame>
  );
};

const RecipientPill = ({ kind, value, onRemove }) => {
  const directory = useDirectory();
  const company = useCompany();
  const member =
    kind === 'member' ? directory.getMember(value) : directory.findMemberByEmail(value);
  const isExternal = !member && isExternalAddress(value, company);
  return isExternal ? (
    <RemovablePill
      label={value}
      icon="earth"
      tone="warning"
      description="outside"
      onRemove={onRemove}
    />
  ) : (
    <RemovablePill label={member?.name ?? value} onRemove={onRemove} />
  );
};

const describeInvalidText = (text, kind) =>
  kind === 'address'
    ? `“${parseRecipientList(text).invalidText}” is not a mail address`
    : `Choose “${text.trim()}” from the list, or delete it`;

export default RecipientField;
