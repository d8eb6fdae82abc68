import type { ActivityInput } from '@farm/core/activities/schemas';
import { View } from 'react-native';

import { useFormats } from '../../../i18n/use-formats';
import { Text } from '../../../ui/text';
import { useActivityText } from '../../activities/use-activity-text';

/** Complete and selectable, because this may be the only copy of the text. */
export function UnsentActivityText({ input }: { input: ActivityInput }) {
  const { formatDate } = useFormats();
  const { formatAmounts } = useActivityText();
  return (
    <View>
      <Text selectable variant="label">
        {[formatDate(input.date), formatAmounts(input)].filter(Boolean).join(' · ')}
      </Text>
      {input.note ? <Text selectable>{input.note}</Text> : null}
    </View>
  );
}
