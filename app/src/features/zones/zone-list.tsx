import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../ui/button';
import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';
import type { VisibleZone } from './visible-zones';
import { ZoneRow } from './zone-row';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 20;

interface ZoneListProps {
  zones: VisibleZone[];
  onOpenZone: (zoneId: string) => void;
}

export function ZoneList({ zones, onOpenZone }: ZoneListProps) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  return (
    <Panel>
      <View>
        <Text variant="panelTitle" role="heading">
          {zones.length === 0 ? t('zones.none') : t('zones.count', { count: zones.length })}
        </Text>
        <Text variant="caption" color="mutedText">
          {t('zones.explanation')}
        </Text>
      </View>
      {zones.slice(0, rowCount).map((visibleZone) => (
        <ZoneRow
          key={visibleZone.zone.id}
          visibleZone={visibleZone}
          onPress={() => onOpenZone(visibleZone.zone.id)}
        />
      ))}
      {zones.length > rowCount && (
        <Button
          icon="chevron-down"
          label={t('zones.showMore', { number: zones.length - rowCount })}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </Panel>
  );
}
