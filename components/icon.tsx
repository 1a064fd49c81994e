// Each icon is imported by its own path, because the package index adds 2.7 MB to the bundle.
import Calendar from 'lucide-react-native/icons/calendar';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FlagTriangleRight from 'lucide-react-native/icons/flag-triangle-right';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Minus from 'lucide-react-native/icons/minus';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Shapes from 'lucide-react-native/icons/shapes';
import Trash from 'lucide-react-native/icons/trash';
import Wind from 'lucide-react-native/icons/wind';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import type { ColorToken } from '@/constants/colors';
import { ICON_SIZE } from '@/constants/layout';

import { useTheme } from './theme';

const ICONS = {
  alert: CircleAlert,
  back: ChevronLeft,
  calendar: Calendar,
  check: Check,
  checked: CircleCheck,
  close: X,
  delete: Trash,
  edit: Pencil,
  forward: ChevronRight,
  info: Info,
  lock: Lock,
  menu: EllipsisVertical,
  minus: Minus,
  patterns: Shapes,
  play: FlagTriangleRight,
  plus: Plus,
  reset: Wind,
  rounds: NotebookText,
  search: Search,
  settings: Settings,
  trends: ChartSpline,
  unchecked: Circle,
};

export type IconName = keyof typeof ICONS;

type IconProps = { name: IconName; color?: ColorToken; size?: number; isBold?: boolean };

export function Icon({ name, color = 'primary', size = ICON_SIZE.md, isBold }: IconProps): ReactElement {
  const Glyph = ICONS[name];
  return <Glyph color={useTheme().colors[color]} size={size} strokeWidth={isBold ? 2.3 : 1.75} />;
}
