import { View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { ScreenPlacementContext } from '../navigation/screenPlacement';
import EmptyNotice from './EmptyNotice';

/**
 * Shows the list screen in `children`, and in the wide layout the `detail` screen beside it.
 * `placeholder` holds the props of the EmptyNotice shown while there is no `detail`.
 */
const SplitView = ({ detail, placeholder, children }) => {
  const isWideLayout = useIsWideLayout();
  return (
    <View className="flex-1 flex-row bg-page dark:bg-page-dark">
      <View
        className={isWideLayout ? 'w-[400px] border-r border-line dark:border-line-dark' : 'flex-1'}
      >
        {children}
      </View>
      {isWideLayout ? (
        <View className="flex-1 justify-center">
          <ScreenPlacementContext value="pane">
            {detail ?? <EmptyNotice {...placeholder} />}
          </ScreenPlacementContext>
        </View>
      ) : null}
    </View>
  );
};

export default SplitView;
