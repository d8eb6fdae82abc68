import { type AnalysisSnapshot, analysisSnapshotSchema } from '@farm/core/analysis/schemas';
import { useTranslation } from 'react-i18next';

import { Note } from '../../ui/note';
import { LevelScale } from './level-scale';
import { MetricCard } from './metric-card';

const RISKS = analysisSnapshotSchema.shape.diseaseRisk.unwrap().options;

export function DiseaseCard({ snapshot }: { snapshot: AnalysisSnapshot }) {
  const { t } = useTranslation();
  const risk = snapshot.diseaseRisk;
  const { favorableCount, unknownCount } = snapshot.diseaseDays;

  return (
    <MetricCard
      title={t('analysis.disease.title')}
      valueText={risk && t(`analysis.disease.risks.${risk}`)}
      explanation={t(`analysis.disease.explanations.${risk ?? 'unknown'}`, { favorableCount })}
    >
      {risk && (
        <LevelScale
          levels={RISKS.map((value) => ({ value, label: t(`analysis.disease.risks.${value}`) }))}
          value={risk}
          color={risk === 'high' ? 'danger' : 'text'}
        />
      )}
      {unknownCount > 0 && (
        <Note icon="calendar-alert" text={t('analysis.disease.unknownDays', { unknownCount })} />
      )}
    </MetricCard>
  );
}
