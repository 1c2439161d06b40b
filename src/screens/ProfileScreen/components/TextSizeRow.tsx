import {useAtom} from 'jotai';
import Type from 'lucide-react-native/icons/type';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {textScaleAtom} from '@/atoms/preferences';
import {ListRow} from '@/components/ListRow';
import {OptionSheet} from '@/components/OptionSheet';

const TEXT_SCALES = [1, 1.15, 1.3, 1.5, 1.75, 2];

export function TextSizeRow() {
  const {t} = useTranslation('profile');
  const [textScale, setTextScale] = useAtom(textScaleAtom);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function formatScale(scale: number): string {
    return scale === 1 ? t('textSize.default') : t('textSize.scale', {scale});
  }

  return (
    <>
      <ListRow
        icon={Type}
        title={t('textSize.title')}
        value={formatScale(textScale)}
        onPress={() => setIsSheetVisible(true)}
        hasDivider
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('textSize.title')}
        options={TEXT_SCALES.map(value => ({value, label: formatScale(value)}))}
        value={textScale}
        onSelect={setTextScale}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
