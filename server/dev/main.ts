import { rm } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { runEntryPoint } from '../src/configuration/startup-error.ts';
import { createApplication } from '../src/create-application.ts';
import { Database } from '../src/database/database.ts';
import { createDevAdapters } from './create-dev-adapters.ts';
import { createDatabase, dropDatabase } from './database-admin.ts';
import { seedDemoData } from './demo/seed-demo-data.ts';
import { createDevConfiguration } from './dev-configuration.ts';
import { DevModule } from './dev.module.ts';
import { MessageRecorder } from './fakes/fake-senders.ts';

await runEntryPoint(async () => {
  const { values: flags } = parseArgs({
    options: {
      reset: { type: 'boolean' },
      'no-demo-data': { type: 'boolean' },
    },
  });
  const configuration = createDevConfiguration(process.env);
  const { DATABASE_URL, STORAGE_DIRECTORY, HOST, PORT } =
    configuration.settings;
  if (flags.reset) {
    await dropDatabase(DATABASE_URL);
    await rm(STORAGE_DIRECTORY, { recursive: true, force: true });
  }
  await createDatabase(DATABASE_URL);

  const recorder = new MessageRecorder(({ to, text }) =>
    console.log(`To ${to}: ${text}`),
  );
  const adapters = createDevAdapters(configuration, recorder);
  const application = await createApplication({
    configuration,
    adapters,
    additionalModules: [DevModule.register(recorder)],
  });
  // The preview is served from another port of this machine.
  application.enableCors({
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 600,
  });
  application.enableShutdownHooks();
  await application.init();

  const anyUser = await application
    .get(Database)
    .findRow('SELECT FROM users LIMIT 1');
  if (!anyUser && !flags['no-demo-data']) {
    console.log('Creating the demo data…');
    await seedDemoData(application, adapters.clock);
  }
  await application.listen(PORT, HOST);
  console.log(`API: http://localhost:${PORT}/api/v1`);
});
