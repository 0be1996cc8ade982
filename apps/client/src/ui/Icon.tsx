// One import an icon: Metro would bundle the whole set from the package's index.
import Archive from 'lucide-react-native/icons/archive';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Bold from 'lucide-react-native/icons/bold';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Delete from 'lucide-react-native/icons/delete';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import History from 'lucide-react-native/icons/history';
import HouseHeart from 'lucide-react-native/icons/house-heart';
import Info from 'lucide-react-native/icons/info';
import Italic from 'lucide-react-native/icons/italic';
import KeyRound from 'lucide-react-native/icons/key-round';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Laptop from 'lucide-react-native/icons/laptop';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import School from 'lucide-react-native/icons/school';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tablet from 'lucide-react-native/icons/tablet';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Upload from 'lucide-react-native/icons/upload';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { memo } from 'react';
import { useColors, type ColorName } from './theme';

const ICONS = {
  absent: UserX,
  activity: List,
  add: Plus,
  alert: CircleAlert,
  archive: Archive,
  back: ChevronLeft,
  bold: Bold,
  calendar: Calendar,
  caseload: Users,
  check: Check,
  clock: Clock,
  close: X,
  collapse: ChevronUp,
  comment: MessageSquare,
  computer: Laptop,
  copy: Copy,
  delete: Trash2,
  down: ArrowDown,
  edit: Pencil,
  erase: Delete,
  expand: ChevronDown,
  falling: TrendingDown,
  family: HouseHeart,
  forward: ChevronRight,
  goal: Target,
  handOver: ArrowRightLeft,
  history: History,
  info: Info,
  invite: UserPlus,
  italic: Italic,
  keyboard: Keyboard,
  largeText: ALargeSmall,
  link: Link,
  logo: ChartLine,
  mail: Mail,
  more: Ellipsis,
  noData: CircleDashed,
  offline: CloudOff,
  password: KeyRound,
  paste: ClipboardPaste,
  pending: CloudUpload,
  phone: Smartphone,
  play: Play,
  print: Printer,
  private: Lock,
  qr: QrCode,
  removeMember: UserMinus,
  report: FileText,
  rising: TrendingUp,
  save: Download,
  school: School,
  search: Search,
  security: ShieldCheck,
  settings: Settings,
  share: Share,
  sheet: FileSpreadsheet,
  signOut: LogOut,
  stop: CircleStop,
  subscription: CreditCard,
  suggest: Lightbulb,
  synced: CloudCheck,
  tablet: Tablet,
  timer: Timer,
  today: CalendarCheck,
  unclear: CircleQuestionMark,
  undo: Undo2,
  up: ArrowUp,
  update: RefreshCw,
  upload: Upload,
  viewed: Eye,
  web: Globe,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
};

export type IconName = keyof typeof ICONS;

export const Icon = memo(function Icon({
  name,
  color = 'text',
  size = 20,
}: {
  name: IconName;
  color?: ColorName;
  size?: number;
}) {
  const Drawing = ICONS[name];
  return <Drawing aria-hidden color={useColors()[color]} size={size} style={{ flexShrink: 0 }} />;
});
