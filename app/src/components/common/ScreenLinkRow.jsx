import { openScreen } from '../../services/navigation';
import ListRow from '../common/ListRow';

const ScreenLinkRow = ({ screen, ...rowProps }) => (
  <ListRow onPress={() => openScreen(screen)} {...rowProps} />
);

export default ScreenLinkRow;
