import { openScreen } from '../../services/navigation';
import Card from '../common/Card';
import Touchable from '../common/Touchable';
import ArchiveItemMenu from './ArchiveItemMenu';
import ArchiveItemSummary from './ArchiveItemSummary';

// FlashList recycles rows. The key keeps an open menu from passing to another item.
const ArchiveItemCard = ({ item, folders }) => (
  <Card isPadded={false} className="mx-4 mt-2 flex-row items-center pr-1">
    <Touchable
      onPress={() => openScreen('ArchiveItem', { id: item.id })}
      className="flex-1 py-3 pl-3 pr-1"
    >
      <ArchiveItemSummary item={item} folders={folders} titleLineCount={2} />
    </Touchable>
    <ArchiveItemMenu key={item.id} item={item} variant="plain" />
  </Card>
);

export default ArchiveItemCard;
