import type { DisplaySeason } from '@farm/core/record/display/display-types';
import { Fragment } from 'react';
import { Divider } from 'react-native-paper';

import { Text } from '../../../ui/text';
import { FactRows, OriginNote, OriginPanel } from './origin-parts';

export function RecordedZones({ zones }: Pick<DisplaySeason, 'zones'>) {
  return (
    <OriginPanel origin={zones.origin} title={zones.title}>
      {zones.entries.length === 0 && <Text color="mutedText">{zones.emptyText}</Text>}
      {zones.entries.map(({ id, title, rows, declaredRows }) => (
        <Fragment key={id}>
          <Divider bold />
          <Text variant="label">{title}</Text>
          <FactRows rows={rows} />
          {declaredRows.length > 0 && (
            <OriginPanel origin="declared">
              <OriginNote origin="declared" />
              <FactRows rows={declaredRows} />
            </OriginPanel>
          )}
        </Fragment>
      ))}
    </OriginPanel>
  );
}
