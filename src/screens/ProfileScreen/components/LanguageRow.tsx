import {useAtom, useAtomValue} from 'jotai';
import Languages from 'lucide-react-native/icons/languages';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {deviceLanguageAtom, languageAtom} from '@/atoms/i18n';
import {selectedLanguageAtom} from '@/atoms/preferences';
import {ListRow} from '@/components/ListRow';
import {OptionSheet} from '@/components/OptionSheet';
import {LANGUAGE_NAMES, LANGUAGES} from '@/i18n/languages';

export function LanguageRow() {
  const {t} = useTranslation('profile');
  const [selectedLanguage, setSelectedLanguage] = useAtom(selectedLanguageAtom);
  const deviceLanguage = useAtomValue(deviceLanguageAtom);
  const language = useAtomValue(languageAtom);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        icon={Languages}
        title={t('language.title')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('language.title')}
        options={[
          {
            value: null,
            label: t('language.device'),
            description: LANGUAGE_NAMES[deviceLanguage],
          },
          ...LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]})),
        ]}
        value={selectedLanguage}
        onSelect={setSelectedLanguage}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
