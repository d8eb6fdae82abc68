import { tierSchema } from '@farm/core/score/score-rules';
import { RadioButtonGroupInput } from 'react-admin';

import { useText } from '../i18n/use-text';

export function TierInput({ source, label }: { source: string; label: string }) {
  const t = useText();
  const choices = tierSchema.options.map((tier) => ({ id: tier, name: t(`tiers.${tier}`) }));
  return (
    <RadioButtonGroupInput source={source} label={label} choices={choices} helperText={false} />
  );
}
