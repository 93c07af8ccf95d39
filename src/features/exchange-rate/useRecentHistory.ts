import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useNow } from '../../services/useNow';
import { selectRateHistory } from './exchangeRateSlice';
import { getLimaDate, getRecentHistory } from './rateHistory';
import type { RateSnapshot } from './rateSnapshot';

export function useRecentHistory(): RateSnapshot[] {
  const history = useSelector(selectRateHistory);
  const today = getLimaDate(useNow());
  return useMemo(() => getRecentHistory(history, today), [history, today]);
}
