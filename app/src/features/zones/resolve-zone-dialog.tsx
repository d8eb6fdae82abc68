import { type Zone, ZONE_FINDINGS } from '@farm/core/zones/schemas';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { ChoiceGroup } from '../../ui/choice-group';
import { ScrollDialog } from '../../ui/scroll-dialog';
import { Text } from '../../ui/text';
import { useErrorToast, useToast } from '../../ui/toast';
import type { LocalZone } from './sync/local-zone';
import { useZoneWrites } from './sync/use-zone-writes';

const findingIcons = {
  animals: 'paw',
  irrigation: 'water-alert',
  pestOrDisease: 'bug',
  weather: 'weather-hail',
  nothing: 'sprout',
} as const;

interface ResolveZoneDialogProps {
  zone: LocalZone;
  onResolved: () => void;
  onCancel: () => void;
}

/** Asks what the user found, and resolves the zone. It is open for as long as it is mounted. */
export function ResolveZoneDialog({ zone, onResolved, onCancel }: ResolveZoneDialogProps) {
  const { t } = useTranslation();
  const { resolveZone } = useZoneWrites();
  const showToast = useToast();
  const [finding, setFinding] = useState<Zone['finding']>(null);
  const resolution = useMutation({
    mutationFn: () => resolveZone(zone, finding),
    onSuccess: () => {
      showToast(t('zones.resolve.done'));
      onResolved();
    },
    onError: useErrorToast(),
  });

  return (
    <ScrollDialog title={t('zones.resolve.question')} onClose={onCancel}>
      <ChoiceGroup
        label={t('zones.resolve.question')}
        options={ZONE_FINDINGS.map((value) => ({
          value,
          icon: findingIcons[value],
          label: t(`zones.finding.${value}`),
        }))}
        value={finding}
        onChange={(value) => setFinding(value === finding ? null : value)}
      />
      <Text variant="caption" color="mutedText">
        {t('zones.resolve.hint')}
      </Text>
      <Button
        kind="main"
        label={t('ui.save')}
        isLoading={resolution.isPending}
        onPress={resolution.mutate}
      />
      <Button label={t('ui.cancel')} onPress={onCancel} />
    </ScrollDialog>
  );
}
