import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Bandage from 'lucide-react-native/icons/bandage';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import Footprints from 'lucide-react-native/icons/footprints';
import Goal from 'lucide-react-native/icons/goal';
import Hand from 'lucide-react-native/icons/hand';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Move from 'lucide-react-native/icons/move';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { LucideIcon } from '@/components/ui';
import type { ColourName } from '@/theme';
import type { MatchEventType } from '@/types/record';

export const EVENT_ICONS: Record<MatchEventType, { icon: LucideIcon; colour: ColourName }> = {
  goal: { icon: Goal, colour: 'accent' },
  assist: { icon: Footprints, colour: 'accent' },
  penaltyScored: { icon: CircleDot, colour: 'accent' },
  penaltyMissed: { icon: CircleX, colour: 'textSecondary' },
  save: { icon: Hand, colour: 'GK' },
  yellow: { icon: RectangleVertical, colour: 'warning' },
  red: { icon: RectangleVertical, colour: 'danger' },
  goalAgainst: { icon: Goal, colour: 'danger' },
  sub: { icon: ArrowUpDown, colour: 'textSecondary' },
  positionChange: { icon: Move, colour: 'textSecondary' },
  injury: { icon: Bandage, colour: 'danger' },
  injuryReturn: { icon: HeartPulse, colour: 'success' },
  lateArrival: { icon: UserPlus, colour: 'success' },
  sinBin: { icon: Timer, colour: 'warning' },
  sinBinReturn: { icon: TimerOff, colour: 'success' },
  powerPlayStart: { icon: Zap, colour: 'success' },
  powerPlayEnd: { icon: ZapOff, colour: 'textSecondary' },
};
