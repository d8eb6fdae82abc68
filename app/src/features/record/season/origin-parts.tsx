import type { DisplayRow, Origin } from '@farm/core/record/display/display-types';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Fact } from '../../../ui/fact';
import { Icon } from '../../../ui/icon';
import { Note } from '../../../ui/note';
import { Panel } from '../../../ui/panel';
import { Text } from '../../../ui/text';
import { spacing, useColors } from '../../../ui/theme';

const ORIGIN_ICONS = { observed: 'satellite-variant', declared: 'pencil-outline' } as const;

export function OriginHeading({ origin }: { origin: Origin }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Icon name={ORIGIN_ICONS[origin]} size={32} />
      <View style={styles.headingText}>
        <Text variant="screenTitle" role="heading">
          {t(`record.labels.origin.${origin}`)}
        </Text>
        <Text variant="caption" color="mutedText">
          {t(`record.season.origins.${origin}`)}
        </Text>
      </View>
    </View>
  );
}

/** Labels a fact that is nested in a panel of the other origin. */
export function OriginNote({ origin }: { origin: Origin }) {
  const { t } = useTranslation();
  return <Note icon={ORIGIN_ICONS[origin]} text={t(`record.labels.origin.${origin}`)} />;
}

/** A dashed border marks what was declared, wherever the page is scrolled to. */
export function OriginPanel({
  origin,
  title,
  children,
}: PropsWithChildren<{ origin: Origin; title?: string }>) {
  const colors = useColors();
  const declaredStyle = [styles.declared, { borderColor: colors.outline }];
  return (
    <Panel title={title} style={[styles.panel, origin === 'declared' && declaredStyle]}>
      {children}
    </Panel>
  );
}

export function FactRows({ rows }: { rows: DisplayRow[] }) {
  return rows.map(({ label, value, note }) => (
    <View key={label}>
      <Fact label={label} value={value} />
      {note !== undefined && (
        <Text variant="caption" color="mutedText" style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.md },
  headingText: { flex: 1 },
  panel: { gap: spacing.sm },
  declared: { borderStyle: 'dashed' },
  note: { textAlign: 'right' },
});
