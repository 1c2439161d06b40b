import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link';
import Ruler from 'lucide-react-native/icons/ruler';
import Unlink from 'lucide-react-native/icons/unlink';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {Card} from '@/components/Card';
import {Icon} from '@/components/Icon';
import {useThemeColors} from '@/theme/useThemeColors';

const BADGES = {
  not_linked: {icon: Link, fill: 'background'},
  linked: {icon: Check, fill: 'accent'},
  revoked: {icon: Unlink, fill: 'unknownFill'},
} as const;

const MAP_OUTLINE = 'M176 42l29-9 29 9 29-9v72l-29 9-29-9-29 9Z';

/** A ruler and a folded map, joined by a badge that shows state. */
export function LinkIllustration({state}: {state: keyof typeof BADGES}) {
  const colors = useThemeColors();
  const {icon, fill} = BADGES[state];
  return (
    <Card aria-hidden tone="primary" padding="none" className="items-center">
      <View>
        <Svg width={272} height={140}>
          <Path d={MAP_OUTLINE} fill={colors.background} />
          <Path d="M205 33l29 9v72l-29-9Z" fill={colors.illustrationGround} />
          <Path
            d="M177 94l28-16 29 16 28-14M190 39v47M249 87v21"
            fill="none"
            stroke={colors.illustrationLight}
            strokeWidth={5}
          />
          <G
            stroke={colors.illustrationDark}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round">
            <Path
              d="M86 72h90"
              strokeDasharray={state === 'linked' ? undefined : '1 7'}
            />
            <Rect
              x={10}
              y={34}
              width={76}
              height={76}
              rx={20}
              fill={colors.primary}
            />
            <Path d={MAP_OUTLINE} fill="none" />
            <Path
              d="M220 72c-10-11-17-19-17-29a17 17 0 0 1 34 0c0 10-7 18-17 29Z"
              fill={colors.accent}
            />
            <Circle cx={220} cy={43} r={5.5} fill={colors.background} />
            <Circle cx={131} cy={72} r={22} fill={colors[fill]} />
          </G>
        </Svg>
        <View className="absolute left-[27px] top-[51px]">
          <Icon icon={Ruler} size={42} color="textInverse" />
        </View>
        <View className="absolute left-[120px] top-[61px]">
          <Icon icon={icon} size={22} strokeWidth={2.5} />
        </View>
      </View>
    </Card>
  );
}
