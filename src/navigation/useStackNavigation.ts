import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';

import type {StackParams} from './params';

/** Works in tab screens too, whose actions bubble up to the stack. */
export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
