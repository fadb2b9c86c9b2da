import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

/** A group of fields below a pale band. */
export default function FormSection({children}: PropsWithChildren) {
  return (
    <View className="gap-5 border-t-8 border-surface-muted p-5">
      {children}
    </View>
  );
}
