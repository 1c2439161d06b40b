import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PhotoSummary} from '@/api/generated';
import {AppPressable} from '@/components/AppPressable';
import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {PhotoImage} from '@/components/photos/PhotoImage';

type Props = {
  photos: PhotoSummary[];
  value: string | null | undefined;
  onChange: (photoId: string) => void;
};

export function PhotoOptions({photos, value, onChange}: Props) {
  const {t} = useTranslation(['photos', 'report']);
  return (
    <View className="gap-1.5">
      <AppText size="secondary" weight="semibold">
        {t('report:photoQuestion')}
      </AppText>
      <View
        role="radiogroup"
        aria-label={t('report:photoQuestion')}
        className="flex-row flex-wrap gap-2">
        {photos.map(({id, tag}, index) => (
          <AppPressable
            key={id}
            role="radio"
            label={t('gallery.photoLabel', {
              tag: t(`tag.${tag}`),
              position: index + 1,
              total: photos.length,
            })}
            aria-checked={id === value}
            onPress={() => onChange(id)}
            className="h-20 w-20 overflow-hidden rounded-tile bg-surface">
            <PhotoImage photoId={id} />
            {id === value && (
              <View className="flex-1 items-end rounded-tile border-[3px] border-primary p-1">
                <View className="rounded-full bg-primary p-1">
                  <Icon
                    icon={Check}
                    size={14}
                    strokeWidth={3}
                    color="textInverse"
                  />
                </View>
              </View>
            )}
          </AppPressable>
        ))}
      </View>
    </View>
  );
}
