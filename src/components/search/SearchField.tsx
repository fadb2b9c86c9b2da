import {
  mdiCloseCircle,
  mdiMicrophone,
  mdiMicrophoneOff,
  mdiStop,
} from '@mdi/js';
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';

import Banner from '@/components/Banner';
import IconButton from '@/components/IconButton';
import {getTextStyle} from '@/constant/theme';
import {useTheme} from '@/hooks/useTheme';
import {cn} from '@/utils/cn';

import {useDictation} from './useDictation';
import type {SearchText} from './useSearchText';

/** The border of the whole field shows the focus instead. */
const NO_OUTLINE = {outlineStyle: 'solid', outlineWidth: 0} as const;

interface SearchFieldProps {
  search: SearchText;
  /** The button or icon before the text. */
  leading: ReactNode;
  /** How input starts when the field mounts. */
  initialInput?: 'keyboard' | 'dictation';
}

export default function SearchField({
  search: {text, changeText, submitText},
  leading,
  initialInput,
}: SearchFieldProps) {
  const {t} = useTranslation();
  const {palette, textScale} = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const {isListening, failure, startDictation, stopDictation} = useDictation({
    onPartialText: changeText,
    onRecognized: submitText,
  });
  // On iOS, a line height shifts the text of a single-line input.
  const {fontFamily, fontSize} = getTextStyle('body', textScale);

  const startInitialDictation = useEffectEvent(startDictation);
  useEffect(() => {
    if (initialInput === 'dictation') {
      startInitialDictation();
    }
  }, [initialInput]);

  function handleChangeText(nextText: string) {
    stopDictation();
    changeText(nextText);
  }

  function clearText() {
    handleChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View className="gap-2 px-5 pb-1.5 pt-3">
      <View
        className={cn(
          'min-h-14 flex-row items-center rounded-card border-2 bg-surface-muted px-0.5',
          isFocused ? 'border-brand' : 'border-transparent',
        )}>
        {leading}
        <TextInput
          ref={inputRef}
          role="searchbox"
          aria-label={t('search.label')}
          className="min-h-12 min-w-0 flex-1 px-1"
          style={[NO_OUTLINE, {fontFamily, fontSize, color: palette.content}]}
          placeholder={t(
            isListening ? 'search.dictation.listening' : 'search.placeholder',
          )}
          placeholderTextColor={palette['content-muted']}
          cursorColor={palette.brand}
          autoFocus={initialInput === 'keyboard'}
          autoCapitalize="none"
          autoComplete="off"
          enterKeyHint="search"
          value={text}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onChangeText={handleChangeText}
          onSubmitEditing={() => submitText(text)}
        />
        {text === '' ? null : (
          <IconButton
            label={t('search.clearText')}
            icon={mdiCloseCircle}
            color="content-muted"
            onPress={clearText}
          />
        )}
        <IconButton
          label={t(`search.dictation.${isListening ? 'stop' : 'start'}`)}
          icon={isListening ? mdiStop : mdiMicrophone}
          color={isListening ? 'on-brand' : 'content'}
          className={isListening ? 'bg-brand' : 'bg-surface-muted'}
          onPress={isListening ? stopDictation : startDictation}
        />
      </View>
      {failure ? (
        <Banner
          tone="caution"
          icon={mdiMicrophoneOff}
          message={t(`search.dictation.failure.${failure}`)}
        />
      ) : null}
    </View>
  );
}
