import type { StaffApi } from '@farm/core/api/staff-route-table';
import type { QueryClient } from '@tanstack/react-query';
import type { DataProvider, RaRecord } from 'react-admin';

import { createPageLoader } from './page-loader';
import type { Session } from './session';
import type { StaffResource } from './staff-resource';

const DEFAULT_PAGINATION = { page: 1, perPage: 25 };

export function createDataProvider(
  session: Session,
  resources: StaffResource[],
  queryClient: QueryClient,
): DataProvider {
  const loadPage = createPageLoader(queryClient);

  /** `sendRequest` returns undefined when the resource lacks the call. */
  function callResource<Result>(
    name: string,
    sendRequest: (calls: StaffResource['calls'], api: StaffApi) => Promise<Result> | undefined,
  ): Promise<Result> {
    const resource = resources.find((candidate) => candidate.name === name);
    return session.callApi(
      (api) => (resource && sendRequest(resource.calls, api)) ?? rejectUnsupportedCall(name),
    );
  }

  return {
    getList: async (name, { pagination = DEFAULT_PAGINATION, filter }) => {
      const query = { ...(filter as object), limit: pagination.perPage };
      const { items, nextCursor } = await loadPage(
        JSON.stringify([name, query]),
        pagination.page,
        (cursor) => callResource(name, (calls, api) => calls.list(api, { ...query, cursor })),
      );
      const pageInfo = { hasPreviousPage: pagination.page > 1, hasNextPage: nextCursor !== null };
      return { ...toResult(items), pageInfo };
    },
    getOne: (name, { id }) =>
      callResource(name, (calls, api) => calls.get?.(api, String(id))).then(toResult),
    create: (name, { data }) =>
      callResource(name, (calls, api) => calls.create?.(api, data)).then(toResult),
    update: (name, { id, data }) =>
      callResource(name, (calls, api) => calls.update?.(api, String(id), data)).then(toResult),
    delete: async (name, { id }) => {
      await callResource(name, (calls, api) => calls.delete?.(api, String(id)));
      return toResult({ id });
    },
    getMany: rejectUnsupportedCall,
    getManyReference: rejectUnsupportedCall,
    updateMany: rejectUnsupportedCall,
    deleteMany: rejectUnsupportedCall,
  };
}

// react-admin lets each caller choose the record type, which only `never` satisfies.
function toResult(data: RaRecord | RaRecord[]) {
  return { data: data as never };
}

function rejectUnsupportedCall(name: string): Promise<never> {
  return Promise.reject(new Error(`Resource "${name}" does not support this call`));
}
