import { View } from 'react-native';
import { MODULE_SHORTCUTS } from '../../constants/modules';
import { openTabScreen } from '../../services/navigation';
import { MAX_LABEL_FONT_SCALE } from '../../theme/fontScales';
import AppText from '../common/AppText';
import Card from '../common/Card';
import CountBadge from '../common/CountBadge';
import IconTile from '../common/IconTile';
import Touchable from '../common/Touchable';

// Each column is reversed so that name and count come in the order of the accessible name.
const ModuleGrid = ({ summary }) => (
  <Card isPadded={false} className="flex-row flex-wrap py-2">
    {MODULE_SHORTCUTS.map(({ label, icon, tone, screen, countKey }) => (
      <Touchable
        key={screen}
        aria-label={summary[countKey] > 0 ? `${label}, ${summary[countKey]} waiting` : label}
        onPress={() => openTabScreen(screen)}
        className="w-1/4 flex-col-reverse items-center gap-1.5 py-3"
      >
        <AppText
          variant="meta"
          tone="label"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          className="text-center"
        >
          {label}
        </AppText>
        <View>
          <IconTile icon={icon} tone={tone} size="medium" />
          <CountBadge count={summary[countKey]} className="absolute -right-2 -top-1" />
        </View>
      </Touchable>
    ))}
  </Card>
);

export default ModuleGrid;
