import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Text from '@/components/Text';

interface DetailRowProps extends PropsWithChildren {
  label: string;
}

/** A label and its value, which a screen reader reads together. */
export default function DetailRow({label, children}: DetailRowProps) {
  return (
    <View
      accessible
      className="min-h-11 flex-row flex-wrap items-center gap-x-6 px-5 py-2.5">
      <Text color="content-muted">{label}</Text>
      <View className="ml-auto shrink">{children}</View>
    </View>
  );
}

interface TextDetailRowProps {
  label: string;
  value: string | null | undefined;
  /** Shown without a `value`; "Unknown" by default. */
  placeholder?: string;
}

export function TextDetailRow({label, value, placeholder}: TextDetailRowProps) {
  const {t} = useTranslation();

  return (
    <DetailRow label={label}>
      <Text
        variant={value ? 'label' : 'body'}
        color={value ? 'content' : 'content-muted'}>
        {value || (placeholder ?? t('detail.unknown'))}
      </Text>
    </DetailRow>
  );
}
