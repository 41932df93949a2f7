import { expect, test } from 'vitest';
import { Configuration } from '../src/configuration/configuration.ts';
import { LEGAL_DOCUMENT_VERSIONS } from '../src/legal/legal-document-versions.ts';
import { LegalService } from '../src/legal/legal.service.ts';
import { useTestServer } from './support/test-server.ts';

const server = useTestServer();

test.each([
  ['terms', 'en', 'Terms of Use'],
  ['terms', 'ja', '利用規約'],
  ['privacy', 'en', 'Privacy Policy'],
  ['privacy', 'ja', 'プライバシーポリシー'],
] as const)(
  'anyone reads the current %s in %s',
  async (name, language, title) => {
    const response = await server.request(
      'GET',
      `/legal-documents/${name}?language=${language}`,
    );

    expect(response.body).toMatchObject({
      title,
      version: LEGAL_DOCUMENT_VERSIONS[name],
    });
  },
);

test('a document names the configured operator', async () => {
  const { settings } = server.get(Configuration);

  const response = await server.request('GET', '/legal-documents/terms');

  expect(response.body.operator).toEqual({
    name: settings.OPERATOR_NAME,
    address: settings.OPERATOR_ADDRESS,
    email: settings.OPERATOR_EMAIL,
  });
});

test.each(['cookies', 'terms?language=fr'])('%s is refused', async path => {
  const response = await server.request('GET', `/legal-documents/${path}`);

  expect(response.body.code).toBe('validation_failed');
});

test.each(['terms', 'privacy'] as const)(
  'both languages of the %s have the same structure',
  name => {
    const [english, japanese] = (['en', 'ja'] as const).map(language =>
      server
        .get(LegalService)
        .getDocument(name, language)
        .sections.map(section => section.paragraphs.length),
    );

    expect(japanese).toEqual(english);
  },
);
