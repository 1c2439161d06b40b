import {clsx} from 'clsx';
import {Checkbox} from 'expo-checkbox';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppPressable} from '@/components/AppPressable';
import {IconTile} from '@/components/IconTile';
import {CATEGORY_ICONS} from '@/components/place/categoryIcons';
import {ROW_CLASSES, RowContent} from '@/components/RowContent';
import type {CategoryKey} from '@/domain/categories';
import {useThemeColors} from '@/theme/useThemeColors';

type Props = {
  categoryKey: CategoryKey;
  isChecked: boolean;
  onToggle: () => void;
};

export function CategoryRow({categoryKey, isChecked, onToggle}: Props) {
  const {t} = useTranslation('categories');
  const colors = useThemeColors();
  return (
    <AppPressable
      role="checkbox"
      label={t(categoryKey)}
      aria-checked={isChecked}
      onPress={onToggle}
      className={clsx(ROW_CLASSES, 'border-b border-divider')}>
      <RowContent
        title={t(categoryKey)}
        leading={
          <IconTile
            size="small"
            icon={CATEGORY_ICONS[categoryKey]}
            tone={isChecked ? 'primary' : 'neutral'}
          />
        }
      />
      {/* The row is the control, since the box is under 44 pt and has no label. */}
      <View aria-hidden className="pointer-events-none">
        <Checkbox
          value={isChecked}
          color={isChecked ? colors.primary : colors.controlBorder}
          style={styles.checkbox}
        />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  checkbox: {width: 24, height: 24, borderRadius: 4, overflow: 'hidden'},
});
