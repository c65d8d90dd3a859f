import type { Status } from '@crews/core';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from './theme';

/** A status as a small circle, in the same shapes as the ring's slices. */
export function StatusGlyph({
  status,
  color,
  size = 30,
}: {
  status: Status;
  color: string;
  size?: number;
}) {
  const { colors } = useTheme();
  const line = {
    fill: 'none',
    strokeWidth: 2,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  const disc = (fill: string) => <Circle cx={15} cy={15} r={15} fill={fill} />;
  const rim = (stroke: string) => <Circle cx={15} cy={15} r={14} {...line} stroke={stroke} />;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 30 30">
      {status === 'full' && disc(color)}
      {status === 'full' && <Path d="M9.5 15.5l3.8 3.8 7.2-8" {...line} stroke={colors.card} />}
      {(status === 'minimum' || status === 'unmarked') && rim(color)}
      {status === 'minimum' && <Path d="M1 15a14 14 0 0 0 28 0z" fill={color} />}
      {status === 'rest' && disc(colors.track)}
      {status === 'rest' && <Circle cx={15} cy={15} r={3.2} fill={color} />}
      {status === 'missed' && rim(colors.muted)}
      {status === 'missed' && <Path d="M10.5 15h9" {...line} stroke={colors.muted} />}
    </Svg>
  );
}
