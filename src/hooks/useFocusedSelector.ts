import { useIsFocused } from '@react-navigation/native';

import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/store';

const ignoreChange = () => true;

/** Like `useAppSelector`, but a hidden screen keeps its value until it is focused again. */
export function useFocusedSelector<Value>(
  selector: (state: RootState) => Value,
): Value {
  const isFocused = useIsFocused();
  return useAppSelector(selector, isFocused ? Object.is : ignoreChange);
}
