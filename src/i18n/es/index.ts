import { common } from './common';
import { exchangeRate } from './exchangeRate';
import { failures } from './failures';
import { rateAlerts } from './rateAlerts';
import { settings } from './settings';

export const es = {
  common,
  exchangeRate,
  failures,
  rateAlerts,
  settings,
};
