import {View} from 'react-native';

import Icon from './Icon';
import Text from './Text';

export interface SettingLabelProps {
  icon: string;
  label: string;
  /** The current value or an explanation, below the label. */
  detail?: string;
}

export default function SettingLabel({icon, label, detail}: SettingLabelProps) {
  return (
    <View className="shrink grow flex-row items-center gap-3">
      <Icon path={icon} color="content-muted" />
      <View className="shrink">
        <Text>{label}</Text>
        {detail ? (
          <Text variant="caption" color="content-muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
