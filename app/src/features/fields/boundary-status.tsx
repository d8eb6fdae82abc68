import { type BoundaryProblem, computeFieldAreaHa } from '@farm/core/fields/boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../../i18n/use-formats';
import { Banner } from '../../ui/banner';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';
import type { BoundaryEditor } from './use-boundary-editor';

interface BoundaryStatusProps {
  editor: BoundaryEditor;
  problem: BoundaryProblem | null;
}

/** Overlays the map, so that a change of its height never moves the map between two taps. */
export function BoundaryStatus({ editor, problem }: BoundaryStatusProps) {
  const { t } = useTranslation();
  const { formatHectares, formatDekar } = useFormats();
  const colors = useColors();
  const areaHa = computeFieldAreaHa(editor.boundary);
  const hasArea = areaHa > 0 && problem !== 'selfCrossing' && problem !== 'invalidHole';

  return (
    <View style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
      {hasArea && (
        <View accessible style={styles.area}>
          <Text variant="figure">{formatHectares(areaHa)}</Text>
          <Text variant="panelTitle" color="mutedText">
            {formatDekar(areaHa)}
          </Text>
        </View>
      )}
      {problem ? (
        <Banner tone="danger" message={t(`errors.${problem}`)} />
      ) : (
        <Text variant={hasArea ? 'caption' : 'body'} style={hasArea ? styles.caption : styles.hint}>
          {t(`fields.boundary.${getHintKey(editor)}`)}
        </Text>
      )}
    </View>
  );
}

function getHintKey({ vertices, isDrawing }: BoundaryEditor) {
  if (vertices.length === 0) return 'startHint';
  return isDrawing ? 'drawHint' : 'editHint';
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', top: 0, left: 0, right: 0, borderBottomWidth: 1 },
  area: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  caption: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  hint: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
