// Metro does not tree-shake, so each icon is imported from its own file.
import ArrowLeft2 from 'iconsax-react-nativejs/dist/cjs/ArrowLeft2';
import ArrowRight from 'iconsax-react-nativejs/dist/cjs/ArrowRight';
import ArrowRight2 from 'iconsax-react-nativejs/dist/cjs/ArrowRight2';
import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/cjs/ArrowSwapHorizontal';
import Bank from 'iconsax-react-nativejs/dist/cjs/Bank';
import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import CalendarAdd from 'iconsax-react-nativejs/dist/cjs/CalendarAdd';
import CalendarEdit from 'iconsax-react-nativejs/dist/cjs/CalendarEdit';
import CalendarRemove from 'iconsax-react-nativejs/dist/cjs/CalendarRemove';
import CalendarTick from 'iconsax-react-nativejs/dist/cjs/CalendarTick';
import Call from 'iconsax-react-nativejs/dist/cjs/Call';
import Card from 'iconsax-react-nativejs/dist/cjs/Card';
import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import CloseCircle from 'iconsax-react-nativejs/dist/cjs/CloseCircle';
import CloudCross from 'iconsax-react-nativejs/dist/cjs/CloudCross';
import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import DocumentDownload from 'iconsax-react-nativejs/dist/cjs/DocumentDownload';
import DocumentText from 'iconsax-react-nativejs/dist/cjs/DocumentText';
import Edit2 from 'iconsax-react-nativejs/dist/cjs/Edit2';
import ExportCurve from 'iconsax-react-nativejs/dist/cjs/ExportCurve';
import ExportSquare from 'iconsax-react-nativejs/dist/cjs/ExportSquare';
import Eye from 'iconsax-react-nativejs/dist/cjs/Eye';
import EyeSlash from 'iconsax-react-nativejs/dist/cjs/EyeSlash';
import Folder2 from 'iconsax-react-nativejs/dist/cjs/Folder2';
import Gallery from 'iconsax-react-nativejs/dist/cjs/Gallery';
import Global from 'iconsax-react-nativejs/dist/cjs/Global';
import Home from 'iconsax-react-nativejs/dist/cjs/Home';
import InfoCircle from 'iconsax-react-nativejs/dist/cjs/InfoCircle';
import Key from 'iconsax-react-nativejs/dist/cjs/Key';
import Location from 'iconsax-react-nativejs/dist/cjs/Location';
import Lock1 from 'iconsax-react-nativejs/dist/cjs/Lock1';
import LogoutCurve from 'iconsax-react-nativejs/dist/cjs/LogoutCurve';
import Medal from 'iconsax-react-nativejs/dist/cjs/Medal';
import Mobile from 'iconsax-react-nativejs/dist/cjs/Mobile';
import Moon from 'iconsax-react-nativejs/dist/cjs/Moon';
import Notification from 'iconsax-react-nativejs/dist/cjs/Notification';
import NotificationBing from 'iconsax-react-nativejs/dist/cjs/NotificationBing';
import PauseCircle from 'iconsax-react-nativejs/dist/cjs/PauseCircle';
import People from 'iconsax-react-nativejs/dist/cjs/People';
import Personalcard from 'iconsax-react-nativejs/dist/cjs/Personalcard';
import Profile from 'iconsax-react-nativejs/dist/cjs/Profile';
import ReceiptText from 'iconsax-react-nativejs/dist/cjs/ReceiptText';
import Refresh2 from 'iconsax-react-nativejs/dist/cjs/Refresh2';
import Repeat from 'iconsax-react-nativejs/dist/cjs/Repeat';
import SearchNormal1 from 'iconsax-react-nativejs/dist/cjs/SearchNormal1';
import ShieldTick from 'iconsax-react-nativejs/dist/cjs/ShieldTick';
import Sms from 'iconsax-react-nativejs/dist/cjs/Sms';
import Sun1 from 'iconsax-react-nativejs/dist/cjs/Sun1';
import SunFog from 'iconsax-react-nativejs/dist/cjs/SunFog';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import Ticket from 'iconsax-react-nativejs/dist/cjs/Ticket';
import TickSquare from 'iconsax-react-nativejs/dist/cjs/TickSquare';
import Timer1 from 'iconsax-react-nativejs/dist/cjs/Timer1';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import User from 'iconsax-react-nativejs/dist/cjs/User';
import UserAdd from 'iconsax-react-nativejs/dist/cjs/UserAdd';
import Wallet2 from 'iconsax-react-nativejs/dist/cjs/Wallet2';

export const icons = {
  arrowRight: ArrowRight,
  bank: Bank,
  bell: Notification,
  bellRinging: NotificationBing,
  calendar: Calendar,
  calendarAdd: CalendarAdd,
  calendarEdit: CalendarEdit,
  calendarRemove: CalendarRemove,
  calendarTick: CalendarTick,
  card: Card,
  checkCircle: TickCircle,
  checkSquare: TickSquare,
  chevronLeft: ArrowLeft2,
  chevronRight: ArrowRight2,
  clock: Clock,
  closeCircle: CloseCircle,
  document: DocumentText,
  download: DocumentDownload,
  edit: Edit2,
  externalLink: ExportSquare,
  eye: Eye,
  eyeSlash: EyeSlash,
  folder: Folder2,
  globe: Global,
  home: Home,
  image: Gallery,
  info: InfoCircle,
  key: Key,
  location: Location,
  lock: Lock1,
  logout: LogoutCurve,
  mail: Sms,
  medal: Medal,
  membershipCard: Personalcard,
  mobile: Mobile,
  moon: Moon,
  news: DocumentText,
  offline: CloudCross,
  pauseCircle: PauseCircle,
  people: People,
  phone: Call,
  profile: Profile,
  receipt: ReceiptText,
  refresh: Refresh2,
  repeat: Repeat,
  search: SearchNormal1,
  share: ExportCurve,
  shield: ShieldTick,
  sun: Sun1,
  sunrise: SunFog,
  swap: ArrowSwapHorizontal,
  ticket: Ticket,
  timer: Timer1,
  trash: Trash,
  user: User,
  userAdd: UserAdd,
  wallet: Wallet2,
  warning: Danger,
};
