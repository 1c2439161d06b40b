import Ruler from 'lucide-react-native/icons/ruler';
import {View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';

import {StreetIllustration} from '@/components/illustrations/StreetIllustration';
import {useThemeColors} from '@/theme/useThemeColors';

/** The sign has no check mark, which would read as a fit. */
export function SuccessIllustration() {
  const colors = useThemeColors();
  return (
    <View aria-hidden className="self-center px-6 pt-6">
      <StreetIllustration icon={Ruler} signColor="accent" />
      <View className="absolute left-0 top-0">
        <Svg width={280} height={140}>
          <G strokeWidth={6} strokeLinecap="round">
            <Path
              d="M34 52l-8-7M176 14l3-9M268 118l8 2"
              stroke={colors.primary}
            />
            <Path
              d="M74 24l-4-10M252 52l9-7M10 122l8-3"
              stroke={colors.accent}
            />
            <Path
              d="M124 10v1M220 28v1M14 84v1M272 82v1"
              stroke={colors.illustrationLight}
              strokeWidth={8}
            />
          </G>
        </Svg>
      </View>
    </View>
  );
}
