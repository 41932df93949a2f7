import 'reflect-metadata';
import { Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { AccountsModule } from '../accounts/accounts.module.ts';
import { Configuration } from '../configuration/configuration.ts';
import { runEntryPoint } from '../configuration/startup-error.ts';
import { Database } from '../database/database.ts';
import { runMigrations } from '../database/run-migrations.ts';
import { ModeratorsCommand } from '../moderation/moderators/moderators-command.ts';
import { ModeratorsRepository } from '../moderation/moderators/moderators.repository.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import { KeyedHasher } from '../security/keyed-hasher.ts';
import { Clock, SystemClock } from '../time/clock.ts';

/** Replaces PlatformModule, whose JobsService would start the job workers. */
@Module({
  imports: [AccountsModule],
  providers: [ModeratorsCommand, ModeratorsRepository],
})
class CommandModule {}

await runEntryPoint(async () => {
  const configuration = new Configuration(process.env);
  await runMigrations(configuration.settings.DATABASE_URL);
  const providers = [
    { provide: Configuration, useValue: configuration },
    { provide: Clock, useClass: SystemClock },
    Database,
    KeyedHasher,
    RealtimeService,
  ];
  const context = await NestFactory.createApplicationContext(
    { module: CommandModule, global: true, providers, exports: providers },
    { logger: ['error'] },
  );
  console.log(
    await context.get(ModeratorsCommand).runCommand(process.argv.slice(2)),
  );
  await context.close();
});
