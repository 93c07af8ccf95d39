import { auth } from './auth';
import { backup } from './backup';
import { calculator } from './calculator';
import { common } from './common';
import { exchangeRate } from './exchangeRate';
import { failures } from './failures';
import { importGuide } from './importGuide';
import { quotes } from './quotes';
import { rateAlerts } from './rateAlerts';
import { settings } from './settings';
import { storefront } from './storefront';
import { tracking } from './tracking';

export const es = {
  auth,
  backup,
  calculator,
  common,
  exchangeRate,
  failures,
  importGuide,
  quotes,
  rateAlerts,
  settings,
  storefront,
  tracking,
};
