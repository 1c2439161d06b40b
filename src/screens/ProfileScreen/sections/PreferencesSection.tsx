import {useAtom} from 'jotai';
import Contrast from 'lucide-react-native/icons/contrast';
import {useTranslation} from 'react-i18next';

import {isHighContrastAtom} from '@/atoms/preferences';
import {Card} from '@/components/Card';
import {OsmLinkRow} from '@/components/osm/OsmLinkRow';
import {SwitchRow} from '@/components/SwitchRow';

import {LanguageRow} from '../components/LanguageRow';
import {TextSizeRow} from '../components/TextSizeRow';

export function PreferencesSection() {
  const {t} = useTranslation('profile');
  const [isHighContrast, setIsHighContrast] = useAtom(isHighContrastAtom);
  return (
    <Card padding="rows">
      <TextSizeRow />
      <SwitchRow
        hasDivider
        icon={Contrast}
        title={t('highContrast')}
        isChecked={isHighContrast}
        onChange={setIsHighContrast}
      />
      <OsmLinkRow />
      <LanguageRow />
    </Card>
  );
}
