import Banknote from 'lucide-react-native/icons/banknote';
import Bed from 'lucide-react-native/icons/bed';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building2 from 'lucide-react-native/icons/building-2';
import Bus from 'lucide-react-native/icons/bus';
import Church from 'lucide-react-native/icons/church';
import Coffee from 'lucide-react-native/icons/coffee';
import Drama from 'lucide-react-native/icons/drama';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hospital from 'lucide-react-native/icons/hospital';
import Landmark from 'lucide-react-native/icons/landmark';
import Pill from 'lucide-react-native/icons/pill';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Toilet from 'lucide-react-native/icons/toilet';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Utensils from 'lucide-react-native/icons/utensils';

import type {IconComponent} from '@/components/Icon';
import {BenchIcon} from '@/components/icons/BenchIcon';
import type {CategoryKey} from '@/domain/categories';

export const CATEGORY_ICONS: Record<CategoryKey, IconComponent> = {
  restaurant: Utensils,
  bar: Coffee,
  museum: Landmark,
  toilet: Toilet,
  shop: ShoppingBag,
  parking: SquareParking,
  hospital: Hospital,
  pharmacy: Pill,
  transit_stop: Bus,
  station: TrainFront,
  bench: BenchIcon,
  company: Briefcase,
  obstacle: TriangleAlert,
  viewpoint: Binoculars,
  food_shop: ShoppingBasket,
  hotel: Bed,
  bank: Banknote,
  healthcare: Stethoscope,
  public_service: Building2,
  culture: Drama,
  sport: Dumbbell,
  park: Trees,
  education: GraduationCap,
  place_of_worship: Church,
};
