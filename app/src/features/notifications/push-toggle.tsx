import type { NotificationKind } from '@farm/core/notifications/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { spacing, useColors } from '../../ui/theme';
import { useErrorToast } from '../../ui/toast';
import { TouchableRow } from '../../ui/touchable-row';
import { useSetPushToggle } from './push-queries';

interface PushToggleProps {
  kind: NotificationKind;
  isOn: boolean;
  requestPermission: () => Promise<boolean>;
}

export function PushToggle({ kind, isOn, requestPermission }: PushToggleProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const showErrorToast = useErrorToast();
  const update = useSetPushToggle(kind);
  const isChecked = update.isPending ? update.variables : isOn;

  async function togglePush() {
    if (isChecked) await update.mutateAsync(false);
    else if (await requestPermission()) await update.mutateAsync(true);
  }

  return (
    <TouchableRow
      role="switch"
      aria-checked={isChecked}
      onPress={() => void togglePush().catch(showErrorToast)}
      // The whole row is the control, so a native switch would be a second one nested in it.
      trailing={
        <Icon
          name={isChecked ? 'toggle-switch' : 'toggle-switch-off-outline'}
          color={isChecked ? 'text' : 'outline'}
          size={52}
        />
      }
      style={[styles.row, { borderColor: colors.divider }]}
    >
      <Text variant="label">{t(`notifications.kinds.${kind}.name`)}</Text>
      <Text variant="caption" color="mutedText">
        {t(`notifications.kinds.${kind}.description`)}
      </Text>
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md, borderTopWidth: 1 },
});
