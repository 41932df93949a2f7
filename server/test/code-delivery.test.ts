import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { SmtpMailSender } from '../src/mail/smtp-mail-sender.ts';
import { GatewaySmsSender } from '../src/sms/gateway-sms-sender.ts';
import { useTestServer } from './support/test-server.ts';

const deliveries: object[] = [];
let isAccepting = true;

const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, session, callback) {
    deliveries.push({
      to: session.envelope.rcptTo[0]?.address,
      text: await text(stream),
    });
    callback(isAccepting ? null : new Error('Mailbox unavailable'));
  },
}).listen(0, '127.0.0.1');

const smsGateway = createServer(async (request, response) => {
  deliveries.push({
    authorization: request.headers.authorization,
    body: await json(request),
  });
  response.writeHead(isAccepting ? 202 : 500).end();
}).listen(0, '127.0.0.1');

await Promise.all([
  once(smtpServer, 'listening'),
  once(smsGateway, 'listening'),
]);
const smtpPort = (smtpServer.address() as AddressInfo).port;
const gatewayPort = (smsGateway.address() as AddressInfo).port;

beforeEach(() => {
  deliveries.length = 0;
  isAccepting = true;
});

afterAll(() => {
  smtpServer.close();
  smsGateway.close();
});

describe('with the production senders', () => {
  const server = useTestServer({
    environment: { LOG_LEVEL: 'silent' },
    adapters: {
      mailSender: new SmtpMailSender(
        `smtp://127.0.0.1:${smtpPort}`,
        'no-reply@yuito.example',
      ),
      smsSender: new GatewaySmsSender(
        `http://127.0.0.1:${gatewayPort}`,
        'gateway-token',
      ),
    },
  });

  function requestCode(identifier: string) {
    return server.request('POST', '/auth/codes', {
      body: { identifier, language: 'en' },
    });
  }

  test('an e-mail code arrives by SMTP', async () => {
    await requestCode('hana@example.com');

    expect(deliveries).toEqual([
      { to: 'hana@example.com', text: expect.stringMatching(/code is \d{6}/) },
    ]);
  });

  test('a phone code is posted to the gateway', async () => {
    await requestCode('090-0123-4567');

    expect(deliveries).toEqual([
      {
        authorization: 'Bearer gateway-token',
        body: {
          to: '+819001234567',
          text: expect.stringMatching(/code is \d{6}/),
        },
      },
    ]);
  });

  test.each(['ren@example.com', '090-0123-0000'])(
    'a refused delivery to %s answers 503',
    async identifier => {
      isAccepting = false;

      expect(await requestCode(identifier)).toMatchObject({
        status: 503,
        body: { code: 'code_delivery_failed' },
      });
    },
  );

  test('a failed delivery can be retried at once', async () => {
    isAccepting = false;
    await requestCode('mio@example.com');
    isAccepting = true;

    expect((await requestCode('mio@example.com')).status).toBe(202);
  });
});

describe('without an SMS gateway', () => {
  const server = useTestServer({
    adapters: { smsSender: new GatewaySmsSender() },
  });

  test('the catalog offers e-mail only', async () => {
    const { body } = await server.request('GET', '/catalog');

    expect(body.sign_in_methods).toEqual(['email']);
  });

  test('a phone code is refused', async () => {
    const { body } = await server.request('POST', '/auth/codes', {
      body: { identifier: '090-0123-4567' },
    });

    expect(body.code).toBe('phone_sign_in_unavailable');
  });
});
