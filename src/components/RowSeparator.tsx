import {View} from 'react-native';

export default function RowSeparator() {
  return <View className="mx-5 h-px bg-divider" />;
}
