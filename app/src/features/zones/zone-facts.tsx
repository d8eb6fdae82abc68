import { useTranslation } from 'react-i18next';

import { useFormats } from '../../i18n/use-formats';
import { Fact } from '../../ui/fact';
import { Panel } from '../../ui/panel';
import type { LocalZone } from './sync/local-zone';
import { useDistanceFormat } from './use-distance-format';
import { useGuidance } from './use-guidance';
import { ZoneBadges } from './zone-badges';
import { ZoneCause } from './zone-cause';

export function ZoneFacts({ zone }: { zone: LocalZone }) {
  const { t } = useTranslation();
  const { formatArea, formatDate } = useFormats();
  const { closedOn, finding } = zone;

  return (
    <Panel>
      <ZoneCause zone={zone}>
        <ZoneBadges zone={zone} />
      </ZoneCause>
      {finding && <Fact label={t('zones.facts.finding')} value={t(`zones.finding.${finding}`)} />}
      {zone.state !== 'resolved' && <DistanceFact zone={zone} />}
      <Fact label={t('zones.facts.area')} value={formatArea(zone.areaHa)} />
      <Fact label={t('zones.facts.firstSeen')} value={formatDate(zone.firstSeen)} />
      {closedOn && <Fact label={t('zones.facts.closedOn')} value={formatDate(closedOn)} />}
    </Panel>
  );
}

function DistanceFact({ zone }: { zone: LocalZone }) {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormat();
  const { guidance } = useGuidance(zone.polygon);

  function describeDistance() {
    if (!guidance) return t('zones.facts.unknownDistance');
    const distance = formatDistance(guidance.distanceM);
    return guidance.quality === 'good' ? distance : t('zones.route.approximate', { distance });
  }

  return <Fact label={t('zones.facts.distance')} value={describeDistance()} />;
}
