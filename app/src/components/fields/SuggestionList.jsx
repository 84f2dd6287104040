import { View } from 'react-native';
import Avatar from '../common/Avatar';
import ListRow from '../common/ListRow';

/** `suggestions` are `{key, title, subtitle, icon}`. One without an icon is a person. */
const SuggestionList = ({ suggestions, onSelect }) =>
  suggestions.length > 0 ? (
    <View
      role="group"
      aria-label="Suggestions"
      className="rounded-xl border border-line bg-card dark:border-line-dark dark:bg-card-dark"
    >
      {suggestions.map((suggestion) => (
        <ListRow
          key={suggestion.key}
          title={suggestion.title}
          subtitle={suggestion.subtitle}
          icon={suggestion.icon}
          leading={<Avatar name={suggestion.title} />}
          trailing={null}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </View>
  ) : null;

export default SuggestionList;
