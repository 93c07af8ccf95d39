import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectIsForeground } from '../../state/deviceStatusSlice';

/** Tells whether the user can see the page that renders the caller. */
export function useIsVisible(): boolean {
  const isFocused = useIsFocused();
  return useSelector(selectIsForeground) && isFocused;
}
