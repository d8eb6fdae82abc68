import type { StaffBenefit } from '@farm/core/score/schemas';
import { DataTable } from 'react-admin';

import { useLanguage } from '../../i18n/use-language';
import { useText } from '../../i18n/use-text';
import { PagedTable } from '../../ui/paged-table';
import { RowLink } from '../../ui/row-link';

const Column = DataTable.Col<StaffBenefit>;

export function BenefitList() {
  const t = useText();
  const language = useLanguage();
  return (
    <PagedTable rowClick="edit" pagination={false}>
      <Column label={t('benefits.tier')} render={({ tier }) => t(`tiers.${tier}`)} />
      <Column
        label={t('benefits.benefit')}
        render={({ text }) => <RowLink type="edit">{text[language]}</RowLink>}
      />
    </PagedTable>
  );
}
