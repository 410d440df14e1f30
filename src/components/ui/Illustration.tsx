import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '@/theme';

/** Line drawings on a 160 x 120 canvas: `outline` is neutral and `detail` takes the accent colour. */
const DRAWINGS = {
  pitch: {
    outline:
      'M28 26h104a6 6 0 0 1 6 6v56a6 6 0 0 1-6 6H28a6 6 0 0 1-6-6V32a6 6 0 0 1 6-6zM80 26v68M22 44h16v32H22M138 44h-16v32h16',
    detail: 'M80 47a13 13 0 1 1 0 26a13 13 0 1 1 0-26M54 43h.1M54 77h.1M106 43h.1M106 77h.1',
  },
  shirt: {
    outline: 'M66 24c3 11 25 11 28 0l20 7 14 24-16 8-6-9v44H54V54l-6 9-16-8 14-24zM54 90h52',
    detail: 'M71 52h18l-12 28',
  },
  calendar: {
    outline:
      'M46 30h68a8 8 0 0 1 8 8v52a8 8 0 0 1-8 8H46a8 8 0 0 1-8-8V38a8 8 0 0 1 8-8zM38 48h84M58 22v14M102 22v14M54 64h8M54 82h8M74 64h4M74 82h4',
    detail: 'M99 61a12 12 0 1 1 0 24a12 12 0 1 1 0-24M99 68l5 4-2 5h-6l-2-5z',
  },
  chart: {
    outline: 'M34 24v72h96M48 96V74h14v22M74 96V62h14v34M100 96V50h14v46',
    detail: 'M50 58l26-14 12 3 26-20M104 26l11 1-2 11',
  },
  scales: {
    outline: 'M80 24v72M62 96h36M42 38h76M46 38L32 68M46 38l14 30M114 38l-14 30M114 38l14 30',
    detail: 'M30 68h32a16 12 0 0 1-32 0zM98 68h32a16 12 0 0 1-32 0z',
  },
  flag: {
    outline: 'M66 22v74M34 96h92M66 80a26 16 0 0 1 26 16',
    detail: 'M66 24l42 14-42 16z',
  },
} as const;

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  const { colours } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={176} height={132} viewBox="0 0 160 120">
        <Circle cx={80} cy={60} r={58} fill={colours.card} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={DRAWINGS[name].outline} stroke={colours.textSecondary} strokeWidth={2} />
          <Path d={DRAWINGS[name].detail} stroke={colours.accent} strokeWidth={3} />
        </G>
      </Svg>
    </View>
  );
}
