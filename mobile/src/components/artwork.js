import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';

// The home-plate mark, the baseball seam and the field of empty states.

const MARK_PATH = [
  'M18,16.5H54A2,2 0 0 1 56,18.5V37.7A2,2 0 0 1 55.4,39.1L37.4,57.9A2,2 0 0 1 34.6,57.9',
  'L16.6,39.1A2,2 0 0 1 16,37.7V18.5A2,2 0 0 1 18,16.5Z',
  'M25.5,33.5A2.4,2.4 0 0 1 30.3,33.5V38A2.4,2.4 0 0 1 25.5,38Z',
  'M33.6,29A2.4,2.4 0 0 1 38.4,29V38A2.4,2.4 0 0 1 33.6,38Z',
  'M41.7,24.5A2.4,2.4 0 0 1 46.5,24.5V38A2.4,2.4 0 0 1 41.7,38Z',
].join('');
const STITCH_ANGLES = Array.from({ length: 13 }, (_, index) => 8 - index * 9);
const BASE_POSITIONS = [
  [73, 113],
  [110, 76],
  [147, 113],
];

export function LogoMark({ size = 72 }) {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 72 72" aria-hidden>
      <Rect width={72} height={72} rx={20} fill={colors.accent} />
      <Path d={MARK_PATH} fill={colors.onAccent} fillRule="evenodd" />
    </Svg>
  );
}

/** A quarter of a ball's seam, around the top right corner of its parent. */
export function Seam({ size, color = 'accent', opacity, style }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.seam, { opacity }, style]}>
      <Svg width={size} height={size} viewBox="0 0 260 260">
        <G stroke={colors[color]} fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={230} cy={35} r={205} strokeWidth={2} />
          {STITCH_ANGLES.map((angle) => (
            <Path
              key={angle}
              d="M12,45L25,35L38,45"
              strokeWidth={4}
              transform={`rotate(${angle} 230 35)`}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}

/** A ball field, with `icon` in center field. */
export function FieldDrawing({ icon }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg width={220} height={164} viewBox="0 0 220 164">
        <Path
          d="M110,156L4,50A146,146 0 0 1 216,50Z"
          fill={colors.surface}
          stroke={colors.border}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Path d="M110,154L52,96A68,68 0 0 1 168,96Z" fill={colors.accentSoft} />
        <Path
          d="M110,150L73,113L110,76L147,113Z"
          fill="none"
          stroke={colors.accentText}
          strokeWidth={2}
          strokeDasharray="4 5"
        />
        {BASE_POSITIONS.map(([x, y]) => (
          <Path key={x} d={`M${x},${y - 7}l7,7l-7,7l-7,-7Z`} fill={colors.textMuted} />
        ))}
        <Path d="M102,142h16v9l-8,9l-8,-9Z" fill={colors.accent} />
      </Svg>
      {icon && (
        <View style={styles.centerField}>
          <Icon name={icon} size={32} color="textMuted" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  seam: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
  centerField: { position: 'absolute', top: 19, left: 0, right: 0, alignItems: 'center' },
});
