const GATEWAY_TIMEOUT_MS = 10_000;

export interface Gateway {
  url: string;
  token?: string;
}

/** Posts JSON to an operator's SMS or push gateway; throws unless it answers 2xx. */
export async function postToGateway(
  gateway: Gateway,
  body: object,
): Promise<void> {
  const response = await fetch(gateway.url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(gateway.token && { authorization: `Bearer ${gateway.token}` }),
    },
    body: JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) {
    throw new Error(`The gateway answered with status ${response.status}.`);
  }
}
