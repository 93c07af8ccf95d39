import { useSelector } from 'react-redux';

import { useFailureToast } from '../../components/useFailureToast';
import { useAppDispatch } from '../../state/thunk';
import type { Settings } from './settingsSchema';
import { selectSettings, updateSettings } from './settingsSlice';

/** Returns a setting and a setter that reports a failed write in a toast. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const dispatch = useAppDispatch();
  const showFailure = useFailureToast();
  const settings = useSelector(selectSettings);
  return [
    settings[key],
    (value) => void dispatch(updateSettings({ [key]: value })).catch(showFailure),
  ];
}
