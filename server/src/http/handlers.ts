import type { ParsedRouteInput, Route, RouteResult, RouteTable } from '@farm/core/api/route';

export interface ProducerCaller {
  ownerId: string;
  sessionId: string;
}

interface CallersByAccess {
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

/** One handler for each route of `Table`. */
export type Handlers<Table extends RouteTable> = {
  [Name in keyof Table]: (
    request: HandlerRequest<Table[Name]>,
  ) => Promise<RouteResult<Table[Name]>>;
};
