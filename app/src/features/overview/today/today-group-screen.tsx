import type { AttentionKind } from '@farm/core/overview/attention';
import type { FieldOverview } from '@farm/core/overview/schemas';
import { group } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { ScreenProps } from '../../../navigation/routes';
import { QueryView } from '../../../ui/query-view';
import { Screen } from '../../../ui/screen';
import { StateMessage } from '../../../ui/state-message';
import { useFields } from '../../fields/field-queries';
import { AttentionFieldRow, getKindTitle } from './attention-rows';
import { useAttention } from './use-attention';

/** The fields of one row of Today. */
export function TodayGroupScreen({ route }: ScreenProps<'TodayGroup'>) {
  const { kind } = route.params;
  const { t } = useTranslation();
  const query = useFields();
  return (
    <Screen title={getKindTitle(t, kind)}>
      <QueryView query={query}>{(fields) => <ItemList kind={kind} fields={fields} />}</QueryView>
    </Screen>
  );
}

function ItemList({ kind, fields }: { kind: AttentionKind; fields: FieldOverview[] }) {
  const { t } = useTranslation();
  const { groups } = useAttention(fields);
  const items = groups.find((candidate) => candidate.kind === kind)?.items ?? [];
  const rows = [...group(items, ({ field }) => field.id).values()].flatMap((fieldItems) =>
    fieldItems[0] ? [{ item: fieldItems[0], count: fieldItems.length }] : [],
  );
  return (
    <FlatList
      data={rows}
      keyExtractor={({ item }) => item.field.id}
      renderItem={({ item: row }) => <AttentionFieldRow {...row} />}
      ListEmptyComponent={<StateMessage icon="check" title={t('overview.today.nothingLeft')} />}
    />
  );
}
