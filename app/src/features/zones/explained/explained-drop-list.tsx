import type { ExplainedDrop } from '@farm/core/zones/schemas';
import { groups, sum } from 'd3-array';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Panel } from '../../../ui/panel';
import { Text } from '../../../ui/text';
import { DropExplanation } from './drop-explanation';

/** One row for each explanation, because a hazy scene can have many drops with the same one. */
export function ExplainedDropList({ drops }: { drops: ExplainedDrop[] }) {
  const { t } = useTranslation();

  return (
    <Panel>
      <View>
        <Text variant="panelTitle" role="heading">
          {t('zones.explained.listTitle')}
        </Text>
        <Text variant="caption" color="mutedText">
          {t('zones.explained.meaning')}
        </Text>
      </View>
      {groups(drops, ({ detail }) => detail).map(([detail, similarDrops]) => (
        <Fragment key={detail}>
          <Divider bold />
          <DropExplanation detail={detail} areaHa={sum(similarDrops, ({ areaHa }) => areaHa)} />
        </Fragment>
      ))}
    </Panel>
  );
}
