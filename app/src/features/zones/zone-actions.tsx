import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { spacing } from '../../ui/theme';
import { ResolveZoneDialog } from './resolve-zone-dialog';
import type { LocalZone } from './sync/local-zone';

interface ZoneActionsProps {
  zone: LocalZone;
  onResolved?: () => void;
  /** The screen's main button. */
  children: ReactNode;
}

/** A footer row: resolving, then the main button. */
export function ZoneActions({ zone, onResolved, children }: ZoneActionsProps) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function handleResolved() {
    setIsDialogOpen(false);
    onResolved?.();
  }

  return (
    <View style={styles.row}>
      {/* The owner's resolution replaces a closing by the server. */}
      {zone.closedBy !== 'owner' && (
        <Button
          label={t('zones.resolve.open')}
          onPress={() => setIsDialogOpen(true)}
          style={styles.action}
        />
      )}
      <View style={styles.action}>{children}</View>
      {isDialogOpen && (
        <ResolveZoneDialog
          zone={zone}
          onResolved={handleResolved}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

export function LogActivityButton({ fieldId }: { fieldId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      kind="main"
      icon="plus"
      label={t('zones.route.logActivity')}
      onPress={() => navigation.navigate('ActivityForm', { fieldId })}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
