import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel } from '../../ui/panel';
import { Text } from '../../ui/text';

interface MetricCardProps extends PropsWithChildren {
  title: string;
  /** Null when the value is unknown. */
  valueText: string | null;
  /** Shown for an unknown value. Defaults to "No data". */
  unknownText?: string;
  explanation: string;
}

export function MetricCard({
  title,
  valueText,
  unknownText,
  explanation,
  children,
}: MetricCardProps) {
  const { t } = useTranslation();
  return (
    <Panel title={title}>
      {valueText === null ? (
        <Text variant="screenTitle" color="mutedText">
          {unknownText ?? t('chart.noData')}
        </Text>
      ) : (
        <Text variant="figure">{valueText}</Text>
      )}
      <Text color="mutedText">{explanation}</Text>
      {children}
    </Panel>
  );
}
