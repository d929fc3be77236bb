import { memo, type ReactElement } from 'react';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Blend from 'lucide-react-native/icons/blend';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Braces from 'lucide-react-native/icons/braces';
import Captions from 'lucide-react-native/icons/captions';
import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Droplet from 'lucide-react-native/icons/droplet';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import Ratio from 'lucide-react-native/icons/ratio';
import Scissors from 'lucide-react-native/icons/scissors';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import UnfoldHorizontal from 'lucide-react-native/icons/unfold-horizontal';
import VideoOff from 'lucide-react-native/icons/video-off';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Info from 'lucide-react-native/icons/info';
import ListVideo from 'lucide-react-native/icons/list-video';
import Merge from 'lucide-react-native/icons/merge';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Square from 'lucide-react-native/icons/square';
import Table from 'lucide-react-native/icons/table';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Video from 'lucide-react-native/icons/video';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import Watch from 'lucide-react-native/icons/watch';
import X from 'lucide-react-native/icons/x';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTheme, type ColorName } from '../theme';

const icons = {
  arrowDownToLine: ArrowDownToLine,
  arrowLeftRight: ArrowLeftRight,
  arrowLeftToLine: ArrowLeftToLine,
  arrowRightToLine: ArrowRightToLine,
  arrowUpToLine: ArrowUpToLine,
  blend: Blend,
  chevronUp: ChevronUp,
  chevronsLeft: ChevronsLeft,
  chevronsRight: ChevronsRight,
  columns: Columns2,
  droplet: Droplet,
  moon: Moon,
  ratio: Ratio,
  scissors: Scissors,
  shieldCheck: ShieldCheck,
  gripVertical: GripVertical,
  alert: TriangleAlert,
  back: ArrowLeft,
  bookmark: Bookmark,
  braces: Braces,
  captions: Captions,
  chartGantt: ChartGantt,
  check: Check,
  checkCircle: CircleCheck,
  chevronDown: ChevronDown,
  chevronLeft: ChevronLeft,
  chevronRight: ChevronRight,
  circle: Circle,
  clapperboard: Clapperboard,
  close: X,
  edit: Pencil,
  error: CircleAlert,
  fileText: FileText,
  film: Film,
  crosshair: Crosshair,
  images: Images,
  lock: Lock,
  sun: Sun,
  timer: Timer,
  unfold: UnfoldHorizontal,
  videoOff: VideoOff,
  bookmarkPlus: BookmarkPlus,
  info: Info,
  listVideo: ListVideo,
  merge: Merge,
  minus: Minus,
  pause: Pause,
  play: Play,
  plus: Plus,
  record: CircleDot,
  retry: RotateCw,
  search: Search,
  settings: Settings,
  share: Share,
  stop: Square,
  table: Table,
  tag: Tag,
  trash: Trash,
  undo: Undo2,
  video: Video,
  volume: Volume2,
  volumeOff: VolumeX,
  watch: Watch,
  zoomIn: ZoomIn,
  zoomOut: ZoomOut,
};

export type IconName = keyof typeof icons;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export default memo(function Icon({
  name,
  size = 24,
  color = 'onSurface',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const LucideIcon = icons[name];
  return <LucideIcon size={size} color={colors[color]} aria-hidden />;
});
