import type { AnalysisSnapshot } from '@farm/core/analysis/schemas';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../i18n/use-formats';
import { Note } from '../../ui/note';
import { LevelScale } from './level-scale';
import { MetricCard } from './metric-card';
import { classifyPh, GROUPS_BY_TEXTURE, PH_CLASSES, TEXTURE_GROUPS } from './soil-classes';

export function SoilCards({ snapshot }: { snapshot: AnalysisSnapshot }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const { soilTexture, soilPh, isSoilPending } = snapshot;
  const textureGroup = soilTexture && GROUPS_BY_TEXTURE[soilTexture];
  const phClass = soilPh === null ? null : classifyPh(soilPh);
  const unknownText = t(isSoilPending ? 'ui.loadFailed' : 'analysis.soil.notAvailable');

  return (
    <>
      <MetricCard
        title={t('analysis.soil.texture.title')}
        valueText={soilTexture && t(`analysis.soil.textures.${soilTexture}`)}
        unknownText={unknownText}
        explanation={t(`analysis.soil.texture.explanations.${textureGroup ?? 'unknown'}`)}
      >
        {textureGroup && (
          <LevelScale
            levels={TEXTURE_GROUPS.map((value) => ({
              value,
              label: t(`analysis.soil.texture.groups.${value}`),
            }))}
            value={textureGroup}
          />
        )}
      </MetricCard>
      <MetricCard
        title={t('analysis.soil.ph.title')}
        valueText={soilPh === null ? null : formatNumber(soilPh, 1)}
        unknownText={unknownText}
        explanation={t(`analysis.soil.ph.explanations.${phClass ?? 'unknown'}`)}
      >
        {phClass && (
          <LevelScale
            levels={PH_CLASSES.map((value) => ({
              value,
              label: t(`analysis.soil.ph.classes.${value}`),
            }))}
            value={phClass}
          />
        )}
      </MetricCard>
      <Note icon="information-outline" text={t('analysis.soil.source')} />
    </>
  );
}
