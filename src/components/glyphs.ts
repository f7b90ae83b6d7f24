import Bed from 'lucide-react-native/icons/bed';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Factory from 'lucide-react-native/icons/factory';
import Flame from 'lucide-react-native/icons/flame';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hourglass from 'lucide-react-native/icons/hourglass';
import House from 'lucide-react-native/icons/house';
import Laptop from 'lucide-react-native/icons/laptop';
import Moon from 'lucide-react-native/icons/moon';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Phone from 'lucide-react-native/icons/phone';
import Plane from 'lucide-react-native/icons/plane';
import Shield from 'lucide-react-native/icons/shield';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Store from 'lucide-react-native/icons/store';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Truck from 'lucide-react-native/icons/truck';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type { Glyph } from '@/design-system/icon';
import type { TemplateIcon } from '@/models/templates/template';
import type { TimeOff } from '@/models/time-off/time-off-schema';

export type GlyphName = TemplateIcon | TimeOff['type'];

/** The drawing for each template icon and each type of time off. */
export const GLYPHS: Record<GlyphName, Glyph> = {
  sunrise: Sunrise,
  sun: Sun,
  sunset: Sunset,
  moon: Moon,
  'moon-star': MoonStar,
  bed: Bed,
  clock: Clock,
  briefcase: Briefcase,
  house: House,
  phone: Phone,
  coffee: Coffee,
  utensils: Utensils,
  stethoscope: Stethoscope,
  'heart-pulse': HeartPulse,
  flame: Flame,
  shield: Shield,
  truck: Truck,
  plane: Plane,
  factory: Factory,
  wrench: Wrench,
  store: Store,
  'graduation-cap': GraduationCap,
  laptop: Laptop,
  zap: Zap,
  vacation: TreePalm,
  sick: Thermometer,
  permit: Hourglass,
};
