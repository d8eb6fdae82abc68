import { compact } from 'es-toolkit';

import { formatCoordinates, formatsByLanguage } from '../../text/formats';
import type { Language } from '../../text/language';
import type { ZoneEvidence } from '../../zones/schemas';
import { zoneLabels } from '../../zones/zone-labels';
import type { RecordedZone } from '../schemas';
import type { DisplayZone } from './display-types';
import { recordLabels } from './record-labels';

export function describeZone(zone: RecordedZone, number: number, language: Language): DisplayZone {
  const { formatArea, formatDate, formatNumber } = formatsByLanguage[language];
  const { evidence, closedOn, closedReason, declaredFinding } = zone;
  const formatReading = ({ meanIndex, capturedAt }: ZoneEvidence['before']) =>
    `${formatNumber(meanIndex, 2)} (${formatDate(capturedAt)})`;
  const stateRow = {
    label: recordLabels.state[language],
    value: compact([
      zoneLabels.state[closedReason ?? zone.state][language],
      closedOn && formatDate(closedOn),
    ]).join(', '),
  };

  return {
    id: zone.id,
    number,
    title: `${zoneLabels.title[language]} ${number}`,
    rows: compact([
      { label: recordLabels.firstSeen[language], value: formatDate(zone.firstSeen) },
      { label: recordLabels.lastSeen[language], value: formatDate(zone.lastSeen) },
      { label: recordLabels.area[language], value: formatArea(zone.areaHa) },
      { label: recordLabels.position[language], value: formatCoordinates(zone.centroid) },
      evidence && {
        label: recordLabels.indexBefore[language],
        value: formatReading(evidence.before),
      },
      evidence && {
        label: recordLabels.indexAfter[language],
        value: formatReading(evidence.after),
      },
      { label: recordLabels.cause[language], value: zoneLabels.cause[zone.cause][language] },
      // The server gives a reason when it closes a zone. Every other state comes from the owner.
      closedReason && stateRow,
    ]),
    declaredRows: compact([
      !closedReason && stateRow,
      {
        label: recordLabels.finding[language],
        value: (declaredFinding ? zoneLabels.finding[declaredFinding] : recordLabels.notRecorded)[
          language
        ],
      },
    ]),
  };
}
