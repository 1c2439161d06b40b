import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PlaceEvidence} from '@/api/generated';
import {ButtonRow} from '@/components/ButtonRow';
import {Card} from '@/components/Card';
import {ModerationButton} from '@/components/moderation/ModerationButton';
import {SectionHeading} from '@/components/SectionHeading';
import {formatAuthor} from '@/i18n/formatAuthor';
import {joinLabels} from '@/i18n/joinLabels';

import {EvidenceHeader} from '../components/EvidenceHeader';
import {PhotoEvidenceView} from '../components/PhotoEvidenceView';

export function ReportsSection({
  evidence: {reports, photos},
}: {
  evidence: PlaceEvidence;
}) {
  const {t, i18n} = useTranslation(['moderation', 'report']);
  return (
    <View className="gap-2">
      <SectionHeading title={t('section.reports')} />
      {reports.map(report => {
        const title = t(`report:reason.${report.reason}.label`);
        const authorLabel = formatAuthor(report.author, i18n);
        const photo = photos.find(({id}) => id === report.photoId);
        const target = {
          targetId: report.id,
          targetLabel: joinLabels(title, authorLabel),
          placeId: report.placeId,
        };
        return (
          <Card key={report.id} tone="outlined" className="gap-3">
            <EvidenceHeader
              title={title}
              note={report.note}
              authorLabel={authorLabel}
              date={report.createdAt}
              status={report.status}
            />
            {photo && <PhotoEvidenceView photo={photo} />}
            {report.status === 'open' && (
              <ButtonRow>
                <ModerationButton kind="reject_report" icon={X} {...target} />
                <ModerationButton
                  kind="resolve_report"
                  icon={Check}
                  variant="tint"
                  {...target}
                />
              </ButtonRow>
            )}
          </Card>
        );
      })}
    </View>
  );
}
