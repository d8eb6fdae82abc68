import type { boundaryRoutes } from '@farm/core/boundaries/routes';

import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';

export function createBoundaryHandlers({
  threads,
}: Pick<Services, 'threads'>): Handlers<typeof boundaryRoutes> {
  return { readBoundaries: ({ body }) => threads.convertBoundaryFile(body.file) };
}
