import Armchair from 'lucide-react-native/icons/armchair';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Scan from 'lucide-react-native/icons/scan';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {AppText} from '@/components/AppText';
import {Card} from '@/components/Card';
import {IconTile} from '@/components/IconTile';
import {useThemeColors} from '@/theme/useThemeColors';

const TIPS = [
  {key: 'framing', icon: Scan},
  {key: 'subjects', icon: Armchair},
  {key: 'privacy', icon: EyeOff},
] as const;

/** A shop front whose door and step are inside a viewfinder. */
function FramingIllustration() {
  const colors = useThemeColors();
  return (
    <Svg width="100%" height={180} viewBox="0 0 300 180">
      {[14, 232].map(x => (
        <Rect
          key={x}
          x={x}
          y={46}
          width={54}
          height={72}
          rx={6}
          fill={colors.illustrationGround}
        />
      ))}
      <Rect
        x={6}
        y={152}
        width={288}
        height={6}
        rx={3}
        fill={colors.illustrationGround}
      />
      <Rect
        x={114}
        y={26}
        width={72}
        height={120}
        rx={4}
        fill={colors.illustrationDark}
      />
      <Rect
        x={121}
        y={33}
        width={58}
        height={108}
        fill={colors.illustrationLight}
      />
      <Rect
        x={130}
        y={43}
        width={40}
        height={42}
        rx={3}
        fill={colors.background}
      />
      <Circle cx={169} cy={97} r={3.5} fill={colors.illustrationDark} />
      <Rect
        x={104}
        y={141}
        width={92}
        height={12}
        rx={2}
        fill={colors.accent}
        stroke={colors.illustrationDark}
        strokeWidth={2}
      />
      <Path
        d="M84 34V20q0-10 10-10h14M192 10h14q10 0 10 10v14M216 146v14q0 10-10 10h-14M108 170H94q-10 0-10-10v-14"
        fill="none"
        stroke={colors.primary}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function PhotoGuide() {
  const {t} = useTranslation('photos');
  return (
    <View className="grow gap-3">
      <Card aria-hidden tone="primary">
        <FramingIllustration />
      </Card>
      {TIPS.map(({key, icon}) => (
        <View key={key} className="flex-row items-center gap-3">
          <IconTile size="small" icon={icon} />
          <AppText size="secondary" className="flex-1">
            {t(`add.guide.${key}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
