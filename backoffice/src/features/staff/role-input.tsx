import { staffRoleSchema } from '@farm/core/staff/roles';
import { RadioButtonGroupInput } from 'react-admin';

import { useText } from '../../i18n/use-text';

export function RoleInput() {
  const t = useText();
  const choices = staffRoleSchema.options.map((role) => ({
    id: role,
    name: `${t(`staff.roles.${role}`)}: ${t(`staff.roleHints.${role}`)}`,
  }));
  return (
    <RadioButtonGroupInput
      source="role"
      label={t('staff.role')}
      choices={choices}
      row={false}
      sx={{ '& .MuiRadioGroup-root': { gap: 1 } }}
    />
  );
}
