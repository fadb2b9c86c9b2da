import {View} from 'react-native';

import Icon from '@/components/Icon';
import Text from '@/components/Text';

interface ParagraphProps {
  title: string;
  text: string;
  icon?: string;
}

export default function Paragraph({title, text, icon}: ParagraphProps) {
  return (
    <View accessible className="flex-row gap-3 px-5 py-2.5">
      {icon ? <Icon path={icon} color="brand" /> : null}
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        <Text color="content-muted">{text}</Text>
      </View>
    </View>
  );
}
