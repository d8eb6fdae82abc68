import type { ProducerApi } from '@farm/core/api/route-table';

import { createRequiredContext } from '../ui/required-context';

/** The typed client. It sends the token of the present session, if there is one. */
export const [ApiContext, useApi] = createRequiredContext<ProducerApi>('ApiContext');
