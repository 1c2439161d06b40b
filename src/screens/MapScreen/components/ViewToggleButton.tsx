import {AppPressable} from '@/components/AppPressable';
import {AppText} from '@/components/AppText';
import {Icon, type IconComponent} from '@/components/Icon';
import {useShadowStyle} from '@/theme/useShadowStyle';

type Props = {icon: IconComponent; label: string; onPress: () => void};

export function ViewToggleButton({icon, label, onPress}: Props) {
  const shadowStyle = useShadowStyle('floating');
  return (
    <AppPressable
      role="button"
      label={label}
      onPress={onPress}
      className="shrink flex-row items-center gap-2 rounded-full bg-surfaceInverse px-5 py-3"
      style={shadowStyle}>
      <Icon icon={icon} size={20} color="textInverse" />
      <AppText weight="semibold" color="textInverse" className="shrink">
        {label}
      </AppText>
    </AppPressable>
  );
}
