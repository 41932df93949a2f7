import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { GatewayPushSender } from './gateway-push-sender.ts';
import type { PushDelivery } from './push-sender.ts';

const DELIVERY: PushDelivery = {
  devices: [{ token: 'device-token', platform: 'android' }],
  data: { kind: 'warning' },
};

async function startGateway(status: number) {
  const requests: { authorization?: string; body: unknown }[] = [];
  const gateway = createServer(async (request, response) => {
    requests.push({
      authorization: request.headers.authorization,
      body: await json(request),
    });
    response.writeHead(status).end();
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void gateway.close());
  return {
    requests,
    url: `http://127.0.0.1:${(gateway.address() as AddressInfo).port}`,
  };
}

test('a push is posted with the gateway token', async () => {
  const { requests, url } = await startGateway(202);

  await new GatewayPushSender(url, 'secret').send(
    'user-id',
    'Title',
    'Body',
    DELIVERY,
  );

  expect(requests).toEqual([
    {
      authorization: 'Bearer secret',
      body: {
        action: 'send',
        user_id: 'user-id',
        title: 'Title',
        body: 'Body',
        ...DELIVERY,
      },
    },
  ]);
});

test('a gateway error rejects, so that the job is retried', async () => {
  const { url } = await startGateway(502);

  await expect(
    new GatewayPushSender(url).send('user-id', 'Title', 'Body', DELIVERY),
  ).rejects.toThrow('502');
});
