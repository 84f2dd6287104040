import { View } from 'react-native';

const Divider = () => <View className="h-px bg-line dark:bg-line-dark" />;

export default Divider;
