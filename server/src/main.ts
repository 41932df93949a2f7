import { checkStorageDirectory } from './configuration/check-storage-directory.ts';
import { Configuration } from './configuration/configuration.ts';
import { runEntryPoint } from './configuration/startup-error.ts';
import { createApplication } from './create-application.ts';
import { createProductionAdapters } from './create-production-adapters.ts';
import { handleUnhandledRejection } from './operations/handle-unhandled-rejection.ts';

await runEntryPoint(async () => {
  const configuration = new Configuration(process.env);
  await checkStorageDirectory(configuration.settings.STORAGE_DIRECTORY);
  const application = await createApplication({
    configuration,
    adapters: createProductionAdapters(configuration),
  });
  process.on('unhandledRejection', handleUnhandledRejection);
  application.enableShutdownHooks();
  const { PORT, HOST } = configuration.settings;
  await application.listen(PORT, HOST);
});
