import type {PropsWithChildren} from 'react';
import {ScrollView} from 'react-native';

/** One scrolling row of filters. `label` is the accessible name of the group. */
export default function ChipRow({
  label,
  children,
}: PropsWithChildren<{label: string}>) {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-5 pb-2 pt-1">
      {children}
    </ScrollView>
  );
}
