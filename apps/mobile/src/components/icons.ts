// Each icon is imported by path: the package index would add every icon to the bundle.
import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import BarcodeIcon from 'lucide-react-native/icons/barcode';
import BellIcon from 'lucide-react-native/icons/bell';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarX2Icon from 'lucide-react-native/icons/calendar-x-2';
import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOffIcon from 'lucide-react-native/icons/camera-off';
import CaseUpperIcon from 'lucide-react-native/icons/case-upper';
import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import CheckIcon from 'lucide-react-native/icons/check';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import ClockIcon from 'lucide-react-native/icons/clock';
import DownloadIcon from 'lucide-react-native/icons/download';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import FileUpIcon from 'lucide-react-native/icons/file-up';
import FlagIcon from 'lucide-react-native/icons/flag';
import FlashlightIcon from 'lucide-react-native/icons/flashlight';
import FlashlightOffIcon from 'lucide-react-native/icons/flashlight-off';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import FunnelIcon from 'lucide-react-native/icons/funnel';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import GlobeIcon from 'lucide-react-native/icons/globe';
import HandHeartIcon from 'lucide-react-native/icons/hand-heart';
import HashIcon from 'lucide-react-native/icons/hash';
import HeartIcon from 'lucide-react-native/icons/heart';
import HeartPulseIcon from 'lucide-react-native/icons/heart-pulse';
import HouseIcon from 'lucide-react-native/icons/house';
import InfoIcon from 'lucide-react-native/icons/info';
import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import ListIcon from 'lucide-react-native/icons/list';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import LocateOffIcon from 'lucide-react-native/icons/locate-off';
import LogOutIcon from 'lucide-react-native/icons/log-out';
import MailIcon from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import MedalIcon from 'lucide-react-native/icons/medal';
import PencilIcon from 'lucide-react-native/icons/pencil';
import RefreshCwIcon from 'lucide-react-native/icons/refresh-cw';
import RouteIcon from 'lucide-react-native/icons/route';
import RulerIcon from 'lucide-react-native/icons/ruler';
import ScanBarcodeIcon from 'lucide-react-native/icons/scan-barcode';
import SearchIcon from 'lucide-react-native/icons/search';
import SettingsIcon from 'lucide-react-native/icons/settings';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import StarIcon from 'lucide-react-native/icons/star';
import SunIcon from 'lucide-react-native/icons/sun';
import SunMoonIcon from 'lucide-react-native/icons/sun-moon';
import TimerIcon from 'lucide-react-native/icons/timer';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import UserIcon from 'lucide-react-native/icons/user';
import UserMinusIcon from 'lucide-react-native/icons/user-minus';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import UsersIcon from 'lucide-react-native/icons/users';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import XIcon from 'lucide-react-native/icons/x';
import ZapIcon from 'lucide-react-native/icons/zap';

export const icons = {
  addFriend: UserPlusIcon,
  appearance: SunMoonIcon,
  back: ChevronLeftIcon,
  barcode: BarcodeIcon,
  bell: BellIcon,
  calendar: CalendarIcon,
  camera: CameraIcon,
  cameraOff: CameraOffIcon,
  cancelled: CalendarX2Icon,
  chart: ChartLineIcon,
  check: CheckIcon,
  clock: ClockIcon,
  close: XIcon,
  compare: ArrowLeftRightIcon,
  delete: Trash2Icon,
  download: DownloadIcon,
  edit: PencilIcon,
  emergency: HeartPulseIcon,
  error: CircleAlertIcon,
  expand: ChevronDownIcon,
  externalLink: ExternalLinkIcon,
  family: HeartIcon,
  file: FileUpIcon,
  filter: FunnelIcon,
  flag: FlagIcon,
  footprints: FootprintsIcon,
  forward: ChevronRightIcon,
  friends: UsersIcon,
  gauge: GaugeIcon,
  globe: GlobeIcon,
  hash: HashIcon,
  home: HouseIcon,
  info: InfoIcon,
  junior: StarIcon,
  key: KeyRoundIcon,
  keyboard: KeyboardIcon,
  letter: CaseUpperIcon,
  locate: LocateFixedIcon,
  locationOff: LocateOffIcon,
  mail: MailIcon,
  map: MapIcon,
  medal: MedalIcon,
  offline: WifiOffIcon,
  personalBest: ZapIcon,
  phone: SmartphoneIcon,
  pin: MapPinIcon,
  refresh: RefreshCwIcon,
  removeFriend: UserMinusIcon,
  results: ListIcon,
  route: RouteIcon,
  ruler: RulerIcon,
  scan: ScanBarcodeIcon,
  search: SearchIcon,
  settings: SettingsIcon,
  shield: ShieldCheckIcon,
  signOut: LogOutIcon,
  sparkles: SparklesIcon,
  success: CircleCheckIcon,
  sun: SunIcon,
  timer: TimerIcon,
  torch: FlashlightIcon,
  torchOff: FlashlightOffIcon,
  trophy: TrophyIcon,
  user: UserIcon,
  volunteer: HandHeartIcon,
  warning: TriangleAlertIcon,
};

export type IconName = keyof typeof icons;
