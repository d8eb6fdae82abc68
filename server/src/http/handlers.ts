import type { Readable } from 'node:stream';

import type { ParsedRouteInput, Route, RouteResult, RouteTable } from '@farm/core/api/route';
import type { StaffRole } from '@farm/core/staff/roles';

export interface ProducerCaller {
  ownerId: string;
  sessionId: string;
}

export interface StaffCaller {
  staffId: string;
  sessionId: string;
  role: StaffRole;
}

interface CallersByAccess extends Record<'staff' | StaffRole, StaffCaller> {
  public: undefined;
  producer: ProducerCaller;
  recentProducer: ProducerCaller;
}

/** For each access rule, resolves a bearer token to its caller or throws a `ProblemError`. */
export type AccessGuards = {
  [Access in Exclude<keyof CallersByAccess, 'public'>]: (
    token: string,
  ) => Promise<CallersByAccess[Access]>;
};

export type HandlerRequest<R extends Route> = ParsedRouteInput<R> & {
  caller: CallersByAccess[R['access']];
  clientAddress: string;
};

/**
 * A file's handler may return a stream in place of the bytes. An upload's handler may return JSON
 * that a thread has already serialized, since its size follows the upload's.
 */
type HandlerResult<R extends Route> =
  | RouteResult<R>
  | (R['response'] extends { kind: 'file' } ? Readable : never)
  | (R extends { upload: object; response: { kind: 'json' } } ? Uint8Array : never);

/** One handler for each route of `Table`. */
export type Handlers<Table extends RouteTable> = {
  [Name in keyof Table]: (
    request: HandlerRequest<Table[Name]>,
  ) => Promise<HandlerResult<Table[Name]>>;
};
