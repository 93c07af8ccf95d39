import Backpack from 'lucide-react-native/icons/backpack';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Beef from 'lucide-react-native/icons/beef';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bug from 'lucide-react-native/icons/bug';
import Car from 'lucide-react-native/icons/car';
import Cookie from 'lucide-react-native/icons/cookie';
import Cpu from 'lucide-react-native/icons/cpu';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Droplets from 'lucide-react-native/icons/droplets';
import Footprints from 'lucide-react-native/icons/footprints';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Gem from 'lucide-react-native/icons/gem';
import Glasses from 'lucide-react-native/icons/glasses';
import Headphones from 'lucide-react-native/icons/headphones';
import Laptop from 'lucide-react-native/icons/laptop';
import Package from 'lucide-react-native/icons/package';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Pill from 'lucide-react-native/icons/pill';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Recycle from 'lucide-react-native/icons/recycle';
import Router from 'lucide-react-native/icons/router';
import Shirt from 'lucide-react-native/icons/shirt';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Speaker from 'lucide-react-native/icons/speaker';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Sprout from 'lucide-react-native/icons/sprout';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import ToyBrick from 'lucide-react-native/icons/toy-brick';
import Tv from 'lucide-react-native/icons/tv';
import Watch from 'lucide-react-native/icons/watch';
import Wine from 'lucide-react-native/icons/wine';

import type { IconComponent } from '../../../components/Icon';
import type { CategoryId } from '../categories';

export const CATEGORY_ICONS: Record<CategoryId, IconComponent> = {
  phones: Smartphone,
  radioDevices: Router,
  laptops: Laptop,
  computerParts: Cpu,
  earphones: Headphones,
  speakers: Speaker,
  chargers: PlugZap,
  books: BookOpen,
  cosmetics: Sparkles,
  perfume: SprayCan,
  hygiene: Droplets,
  toys: ToyBrick,
  consoles: Gamepad2,
  bags: Backpack,
  watches: Watch,
  sunglasses: Glasses,
  costumeJewelry: Gem,
  plasticArticles: Package,
  lithiumBatteries: BatteryCharging,
  televisions: Tv,
  clothing: Shirt,
  householdTextiles: BedDouble,
  footwear: Footprints,
  medicines: Pill,
  supplements: PillBottle,
  medicalDevices: Stethoscope,
  schoolSupplies: PencilRuler,
  packagedFood: Cookie,
  plants: Sprout,
  animalProducts: Beef,
  pesticides: Bug,
  weapons: Crosshair,
  usedClothing: Recycle,
  usedCarParts: Car,
  foreignPisco: Wine,
};
