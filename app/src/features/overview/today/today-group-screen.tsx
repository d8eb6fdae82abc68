import type { AttentionKind } from '@farm/core/overview/attention';
import type { FieldOverview } from '@farm/core/overview/schemas';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { ScreenProps } from '../../../navigation/routes';
import { QueryView } from '../../../ui/query-view';
import { Screen } from '../../../ui/screen';
import { StateMessage } from '../../../ui/state-message';
import { useFields } from '../../fields/field-queries';
import { AttentionItemRow, getKindTitle } from './attention-rows';
import { useAttention } from './use-attention';

/** The items of one row of Today. */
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
  return (
    <FlatList
      data={groups.find((group) => group.kind === kind)?.items}
      keyExtractor={({ zoneId, field }) => zoneId ?? field.id}
      renderItem={({ item }) => <AttentionItemRow item={item} />}
      ListEmptyComponent={<StateMessage icon="check" title={t('overview.today.nothingLeft')} />}
    />
  );
}
