import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../ui/theme';

/** Sky, sun, far hill and near hill of each picture, back to front. */
const pictures = [
  { place: 'translate(22 42) rotate(-12)', inks: ['#FFD9A8', '#FF8A4C', '#E9A26B', '#B9653D'] },
  { place: 'translate(152 18) rotate(12)', inks: ['#2B3A75', '#F4F1DC', '#5564A8', '#1B2450'] },
  { place: 'translate(85 12)', inks: ['#BFE2FF', '#FFD24A', '#6DBE8B', '#2F8F62'] },
] as const;

export function Illustration() {
  const colors = useColors();
  return (
    <View aria-hidden style={{ alignItems: 'center' }}>
      <Svg width={280} height={184} viewBox="0 0 280 184">
        {pictures.map(({ place, inks: [sky, sun, far, near] }) => (
          <G key={place} transform={place}>
            <Rect width={110} height={144} rx={10} fill="#FFFFFF" stroke={colors.separator} />
            <Rect transform="translate(6 6)" width={98} height={132} rx={2} fill={sky} />
            <Circle cx={72} cy={42} r={13} fill={sun} />
            <Path d="M6 100 38 62l30 36 14-14 22 24v30H6z" fill={far} />
            <Path d="M6 120q28-22 54-6t44-2v26H6z" fill={near} />
          </G>
        ))}
        <Circle
          cx={140}
          cy={154}
          r={26}
          fill={colors.accent}
          stroke={colors.background}
          strokeWidth={4}
        />
        <Path
          d="M133 152v-5a7 7 0 0 1 14 0v5"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={3}
        />
        <Rect transform="translate(129 151)" width={22} height={16} rx={4} fill={colors.onAccent} />
      </Svg>
    </View>
  );
}
