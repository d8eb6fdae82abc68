import { addDays, type CalendarDate } from '@farm/core/calendar/calendar-date';
import type { AttentionGroup, AttentionItem, AttentionKind } from '@farm/core/overview/attention';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../../api/use-today';
import { summarizeFieldNames } from '../../../i18n/field-names';
import { useFormats } from '../../../i18n/use-formats';
import { HAZARD_ICONS } from '../../../ui/hazard-icons';
import { LinkRow, type RowIcon } from '../../../ui/link-row';

const KIND_ICONS: Record<AttentionKind, RowIcon> = {
  ...HAZARD_ICONS,
  zone: { name: 'alert', color: 'danger' },
  irrigation: { name: 'water', color: 'water' },
};

export function getKindTitle(t: TFunction, kind: AttentionKind): string {
  return kind === 'zone' || kind === 'irrigation'
    ? t(`overview.today.kinds.${kind}`)
    : t(`weather.hazards.${kind}`);
}

/** Opens its only item, or else the list of its items. */
export function AttentionGroupRow({
  group: { kind, firstItem, items },
}: {
  group: AttentionGroup;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDay = useDayFormat();
  const openItem = useOpenItem();
  const count = items.length;
  const fieldNames = [...new Set(items.map(({ field }) => field))].map(({ name }) => name);

  return (
    <LinkRow
      icon={KIND_ICONS[kind]}
      title={
        kind === 'zone' && count > 1
          ? t('overview.today.zoneCount', { count })
          : `${getKindTitle(t, kind)} · ${formatDay(firstItem.date)}`
      }
      detail={summarizeFieldNames(t, fieldNames)}
      onPress={() =>
        count > 1 ? navigation.navigate('TodayGroup', { kind }) : openItem(firstItem)
      }
    />
  );
}

interface AttentionFieldRowProps {
  /** The first of the field's `count` items. Only zones can number more than one. */
  item: AttentionItem;
  count: number;
}

/** Opens the field's only item, or else the field, whose map tells its zones apart. */
export function AttentionFieldRow({ item, count }: AttentionFieldRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDay = useDayFormat();
  const openItem = useOpenItem();
  return (
    <LinkRow
      icon={KIND_ICONS[item.kind]}
      title={item.field.name}
      detail={count > 1 ? t('overview.today.zoneCount', { count }) : formatDay(item.date)}
      onPress={() =>
        count > 1 ? navigation.navigate('FieldDetail', { fieldId: item.field.id }) : openItem(item)
      }
    />
  );
}

function useDayFormat() {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const today = useToday();
  return (date: CalendarDate) => {
    if (date === today) return t('overview.today.days.today');
    if (date === addDays(today, 1)) return t('overview.today.days.tomorrow');
    return formatDate(date, 'dayMonth');
  };
}

function useOpenItem() {
  const navigation = useNavigation();
  return ({ kind, field: { id: fieldId }, zoneId }: AttentionItem) => {
    const tab = kind === 'irrigation' ? 'analysis' : 'weather';
    if (zoneId === undefined) navigation.navigate('FieldDetail', { fieldId, tab });
    else navigation.navigate('ZoneDetail', { fieldId, zoneId });
  };
}
