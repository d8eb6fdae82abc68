import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SubmissionSource } from '../../../navigation/routes';
import { Banner } from '../../../ui/banner';
import { Icon } from '../../../ui/icon';
import { Note } from '../../../ui/note';
import { Touchable } from '../../../ui/touchable';
import { useUnsentChangeCount } from '../../record/use-unsent-change-count';

/** Says whether the screen shows a preview or the frozen copy. */
export function SubmissionNotice({ source }: { source: SubmissionSource }) {
  const { t } = useTranslation();
  if (source.kind === 'frozen')
    return <Note icon="lock-outline" text={t('loans.submission.frozen.notice')} />;

  return (
    <>
      <Note icon="eye-outline" text={t('loans.submission.preview.notice')} />
      <UnsentWorkBanner fieldIds={source.input.fieldIds} />
    </>
  );
}

export function UnsentWorkBanner({ fieldIds }: { fieldIds: string[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unsentChangeCount = useUnsentChangeCount(fieldIds);
  if (unsentChangeCount === 0) return null;

  return (
    <Touchable role="link" onPress={() => navigation.navigate('UnsentWork')}>
      <Banner
        isCompact
        icon="cellphone"
        message={t('loans.submission.unsentWork')}
        action={<Icon name="chevron-right" />}
      />
    </Touchable>
  );
}
