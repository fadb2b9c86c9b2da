import {useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextInput, type TextInputProps} from 'react-native';

import {getTextStyle} from '@/constant/theme';
import {useTheme} from '@/hooks/useTheme';
import type {AttributeName} from '@/models/report';
import type {ReportFormValues} from '@/models/reportDraft';
import {cn} from '@/utils/cn';

import CharacterCount from './CharacterCount';
import FormField from './FormField';

type TextFieldName = AttributeName | 'name' | 'note';

interface TextFieldProps extends Pick<
  TextInputProps,
  'inputMode' | 'multiline'
> {
  name: TextFieldName;
  /** Shows a counter. Longer text is an error, but is never truncated. */
  maxCharacters?: number;
}

export default function TextField({
  name,
  maxCharacters,
  inputMode,
  multiline = false,
}: TextFieldProps) {
  const {t} = useTranslation();
  const {palette, textScale} = useTheme();
  const {field, fieldState} = useController<ReportFormValues, TextFieldName>({
    name,
  });
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const label = t(`report.field.${name}`);
  const error = fieldState.error?.message;
  // On iOS, a line height moves the text of a single-line input off centre.
  const {lineHeight, ...fontStyle} = getTextStyle('body', textScale);

  return (
    <FormField
      ref={field.ref}
      label={label}
      error={error}
      accessory={
        maxCharacters ? (
          <CharacterCount text={field.value} max={maxCharacters} />
        ) : null
      }
      isInputFocused={isFocused}
      focusInput={() => inputRef.current?.focus()}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={error}
        className={cn(
          'rounded-control border border-outline px-4 py-3',
          multiline ? 'min-h-32' : 'min-h-14',
          isFocused && 'border-brand',
          error && 'border-negative',
        )}
        style={[fontStyle, {color: palette.content}, multiline && {lineHeight}]}
        value={field.value}
        placeholder={t(`report.placeholder.${name}`)}
        placeholderTextColor={palette['content-muted']}
        inputMode={inputMode}
        multiline={multiline}
        enterKeyHint={multiline ? 'enter' : 'done'}
        textAlignVertical={multiline ? 'top' : 'center'}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </FormField>
  );
}
