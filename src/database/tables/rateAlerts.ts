export interface RateAlertRow {
  id: string;
  direction: 'below' | 'above';
  threshold: string;
  enabled: 0 | 1;
  /** 0 from a notification until the rate moves back past the threshold. */
  armed: 0 | 1;
  lastFiredAt: string | null;
  createdAt: string;
  updatedAt: string;
}
