import { View } from 'react-native';
import ListRow from '../common/ListRow';

const INDENT_WIDTH = 16;
// Deeper levels share this indent, so that names keep their room on a narrow phone.
const MAX_INDENTED_DEPTH = 5;

/** A full-width row of a list of units, members or groups, indented by its `depth` in the tree. */
const DirectoryRow = ({ depth = 0, ...rowProps }) => (
  <View
    className="border-b border-line bg-card dark:border-line-dark dark:bg-card-dark"
    style={{ paddingLeft: Math.min(depth, MAX_INDENTED_DEPTH) * INDENT_WIDTH }}
  >
    <ListRow {...rowProps} />
  </View>
);

export default DirectoryRow;
