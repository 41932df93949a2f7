import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { ApiDriver, RouteRequest } from '../../dev/routes/api-driver.ts';
import { isRefusal, ROUTE_AUDIENCES } from './route-audiences.ts';
import { type ViewerName, VIEWERS } from './viewers.ts';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Sends the request with each id replaced by one that names nothing. */
export function requestMissingResource(
  api: ApiDriver,
  routeName: string,
  { as, ...input }: RouteRequest,
) {
  const unknownInput = JSON.parse(
    JSON.stringify(input).replace(UUID_PATTERN, () => randomUUID()),
  );
  return api.sendRequest(routeName, { as, ...unknownInput });
}

export function getExpectedOutcome(
  routeName: string,
  viewerName: ViewerName,
  existsFor: ViewerName[],
) {
  if (
    !ROUTE_AUDIENCES.get(routeName)?.includes(
      VIEWERS[viewerName].kind ?? 'verified',
    )
  ) {
    return 'refused';
  }
  return existsFor.includes(viewerName) ? 'found' : 'missing';
}

/** `missing` requires the same response as for an unknown id. A 409 concerns a resource that was found. */
export async function observeOutcome(
  api: ApiDriver,
  routeName: string,
  request: RouteRequest,
) {
  const response = await api.sendRequest(routeName, request);
  const { status, text } = response;
  if (isRefusal(status)) {
    return { outcome: 'refused', text };
  }
  if (status < 300 || status === 409) {
    return { outcome: 'found', text };
  }
  const isMissing =
    status === 404 &&
    isDeepStrictEqual(
      response,
      await requestMissingResource(api, routeName, request),
    );
  return { outcome: isMissing ? 'missing' : `${status} ${text}`, text };
}
