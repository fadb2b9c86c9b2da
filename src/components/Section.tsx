import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import Text from './Text';

/** A titled group of rows below a pale band. Rows set their own side margins. */
export default function Section({
  title,
  children,
}: PropsWithChildren<{title: string}>) {
  return (
    <View className="border-t-8 border-surface-muted pb-3 pt-5">
      <Text role="heading" variant="heading" className="px-5 pb-2">
        {title}
      </Text>
      {children}
    </View>
  );
}
