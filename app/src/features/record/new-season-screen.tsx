import { newSeasonSchema } from '@farm/core/fields/schemas';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../api/use-today';
import type { ScreenProps } from '../../navigation/routes';
import { DateField } from '../../ui/form/date-field';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { Note } from '../../ui/note';
import { ScrollContent } from '../../ui/scroll-content';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { CropField } from '../fields/crop-field';
import { useStartSeason } from '../fields/field-mutations';
import { useField } from '../fields/field-queries';

export function NewSeasonScreen({ route, navigation }: ScreenProps<'NewSeason'>) {
  const { fieldId } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const field = useField(fieldId).data;
  const form = useForm({
    schema: newSeasonSchema,
    initialValues: { crop: null, sowingDate: useToday() },
    submit: useStartSeason(fieldId),
    onSuccess: () => {
      showToast(t('record.newSeason.done'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('record.newSeason.title')}
      subtitle={field?.name}
      submitLabel={t('record.newSeason.submit')}
    >
      <ScrollContent>
        <Text variant="figure">{t('record.newSeason.question')}</Text>
        <CropField />
        <DateField name="sowingDate" label={t('record.newSeason.sowingDate')} />
        <Note icon="history" text={t('record.newSeason.explanation')} />
      </ScrollContent>
    </FormScreen>
  );
}
