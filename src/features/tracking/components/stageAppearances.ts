import Banknote from 'lucide-react-native/icons/banknote';
import Landmark from 'lucide-react-native/icons/landmark';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Plane from 'lucide-react-native/icons/plane';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';

import type { IconComponent } from '../../../components/Icon';
import type { Tone } from '../../../theme/tones';
import type { ShipmentStage } from '../shipment';

/** Label, transit, arrival and delivery. */
export const PROGRESS_STEP_COUNT = 4;

interface StageAppearance {
  icon: IconComponent;
  tone: Tone;
  reachedStepCount: number;
}

export const stageAppearances: Record<ShipmentStage, StageAppearance> = {
  unknown: { icon: PackageSearch, tone: 'neutral', reachedStepCount: 0 },
  'pre-transit': { icon: Package, tone: 'neutral', reachedStepCount: 1 },
  transit: { icon: Plane, tone: 'info', reachedStepCount: 2 },
  'in-customs': { icon: Landmark, tone: 'info', reachedStepCount: 3 },
  'payment-due': { icon: Banknote, tone: 'warning', reachedStepCount: 3 },
  released: { icon: Truck, tone: 'primary', reachedStepCount: 3 },
  failure: { icon: TriangleAlert, tone: 'negative', reachedStepCount: 3 },
  delivered: { icon: PackageCheck, tone: 'positive', reachedStepCount: 4 },
};
