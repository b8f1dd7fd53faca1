import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../theme';

/** SVG paths in a 120 by 100 view box: a filled outline, faint details and one bold accent. */
const DRAWINGS = {
  clipboard: {
    outline:
      'M42 22H78A6 6 0 0 1 84 28V78A6 6 0 0 1 78 84H42A6 6 0 0 1 36 78V28A6 6 0 0 1 42 22ZM52 16H68V27H52Z',
    details: 'M60 43H75M60 57H75M46 71H75',
    accent: 'M45 43L48 46L54 39M45 57L48 60L54 53',
  },
  building: {
    outline: 'M34 82V24L66 17V82ZM66 42H88V82H66Z',
    details: 'M43 36H46M54 36H57M43 48H46M54 48H57M75 54H79M75 66H79',
    accent: 'M45 82V65H55V82M25 82H97',
  },
  search: {
    outline: 'M55 22A23 23 0 1 0 55 68A23 23 0 1 0 55 22Z',
    details: 'M44 40H66M44 50H58',
    accent: 'M72 62L89 80',
  },
  chart: {
    outline: 'M33 80V56H46V80ZM54 80V42H67V80ZM75 80V26H88V80Z',
    details: 'M32 42L46 29L54 31L65 19',
    accent: 'M25 80H96',
  },
  toolbox: {
    outline: 'M34 38H86A5 5 0 0 1 91 43V73A5 5 0 0 1 86 78H34A5 5 0 0 1 29 73V43A5 5 0 0 1 34 38Z',
    details: 'M35 55H51M69 55H85',
    accent: 'M48 38V30A4 4 0 0 1 52 26H68A4 4 0 0 1 72 30V38M60 50V61',
  },
  cloud: {
    outline: 'M41 74A16 16 0 0 1 39 42A22 22 0 0 1 81 44A15 15 0 0 1 80 74Z',
    details: 'M48 84H72',
    accent: 'M49 54L57 62L71 47',
  },
  warning: {
    outline: 'M55 23A6 6 0 0 1 65 23L91 70A6 6 0 0 1 86 78H34A6 6 0 0 1 29 70Z',
    details: 'M48 87H72',
    accent: 'M60 40V56M60 66V67',
  },
};

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name }: { name: IllustrationName }) {
  const { colors } = useTheme();
  const { outline, details, accent } = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Svg width={120} height={100} viewBox="0 0 120 100">
        <G fill={colors.primaryTint}>
          <Circle cx={60} cy={50} r={48} />
          <Circle cx={112} cy={20} r={5} />
          <Circle cx={7} cy={76} r={3.5} />
        </G>
        <G fill="none" stroke={colors.primary} strokeLinecap="round" strokeLinejoin="round">
          <Path d={outline} fill={colors.surface} strokeWidth={2.5} />
          <Path d={details} strokeWidth={3} strokeOpacity={0.35} />
          <Path d={accent} strokeWidth={3.5} />
        </G>
      </Svg>
    </View>
  );
}
