import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {Keyboard} from 'react-native';

import {useLanguage} from '@/hooks/useLanguage';
import {useServices} from '@/hooks/useServices';
import type {DictationFailure} from '@/services/speech';

interface DictationCallbacks {
  onPartialText: (text: string) => void;
  onRecognized: (text: string) => void;
}

/** One dictation session at a time. Leaving the screen cancels it. */
export function useDictation({
  onPartialText,
  onRecognized,
}: DictationCallbacks) {
  const {dictation} = useServices();
  const language = useLanguage();
  const [isListening, setIsListening] = useState(false);
  const [failure, setFailure] = useState<DictationFailure>();
  const controllerRef = useRef<AbortController>(null);

  const stopDictation = useCallback(() => {
    controllerRef.current?.abort();
    setIsListening(false);
    setFailure(undefined);
  }, []);
  useFocusEffect(useCallback(() => stopDictation, [stopDictation]));

  async function startDictation() {
    stopDictation();
    Keyboard.dismiss();
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    setIsListening(true);

    const result = await dictation.recognizeSpeech({
      language,
      onPartialText,
      signal,
    });
    if (signal.aborted) {
      return;
    }
    setIsListening(false);
    if (result.status === 'recognized') {
      onRecognized(result.text);
    } else if (result.status === 'failed') {
      setFailure(result.reason);
    }
  }

  return {isListening, failure, startDictation, stopDictation};
}
