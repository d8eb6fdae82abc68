import { Box, Card, ListItemButton, Stack, Typography } from '@mui/material';

import { useText } from '../../i18n/use-text';
import { CropCheckChip } from '../record/crop-check-chip';
import { listNoticeKinds, type ReviewedField } from './field-notices';
import { FrozenRecord } from './frozen-record';
import { getRecordLinkProps } from './record-link';

/** Below the app bar. */
const LIST_TOP_PX = 64;

interface RecordsTabProps {
  fields: ReviewedField[];
  selectedFieldId: string;
}

/** Shows one record at a time, as a browser limits the number of WebGL maps on a page. */
export function RecordsTab({ fields, selectedFieldId }: RecordsTabProps) {
  const t = useText();
  const selectedField = fields.find(({ record }) => record.field.id === selectedFieldId);

  return (
    <Box
      sx={{
        display: 'grid',
        gridTemplateColumns: { xs: 'minmax(0, 1fr)', md: '260px minmax(0, 1fr)' },
        alignItems: 'start',
        gap: 2,
      }}
    >
      <Card
        component="nav"
        aria-label={t('loans.frozenFields')}
        sx={{ position: { md: 'sticky' }, top: LIST_TOP_PX, maxHeight: '85vh', overflowY: 'auto' }}
      >
        {fields.map((field) => (
          <FieldItem
            key={field.record.field.id}
            field={field}
            isSelected={field === selectedField}
          />
        ))}
      </Card>
      {selectedField && (
        <div key={selectedFieldId}>
          {/* Brings the start of a newly chosen record into view. */}
          <Box ref={scrollIntoView} sx={{ scrollMarginTop: LIST_TOP_PX }} />
          <FrozenRecord {...selectedField} />
        </div>
      )}
    </Box>
  );
}

function scrollIntoView(element: HTMLElement | null) {
  element?.scrollIntoView({ block: 'nearest' });
}

function FieldItem({ field, isSelected }: { field: ReviewedField; isSelected: boolean }) {
  const t = useText();
  const { id, name, crop } = field.record.field;
  const noticeLabels = listNoticeKinds(field).map((kind) => t(`review.noticeLabels.${kind}`));

  return (
    <ListItemButton
      {...getRecordLinkProps(id)}
      ref={isSelected ? scrollIntoView : undefined}
      aria-current={isSelected}
      sx={{
        display: 'block',
        px: 1.5,
        borderLeft: 4,
        borderColor: 'transparent',
        ...(isSelected && { borderColor: 'warning.main', bgcolor: 'divider' }),
      }}
    >
      <Stack direction="row" spacing={1} sx={{ justifyContent: 'space-between' }}>
        <Typography sx={{ fontWeight: 'fontWeightBold', overflowWrap: 'anywhere' }}>
          {name}
        </Typography>
        <CropCheckChip record={field.record} />
      </Stack>
      <Typography component="p" variant="caption" color="textSecondary">
        {[t(`crops.${crop}`), ...noticeLabels].join(' · ')}
      </Typography>
    </ListItemButton>
  );
}
