import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database } from '../../database/database.ts';
import { JobsService } from '../../jobs/jobs.service.ts';
import { type Mail, MailSender } from '../../mail/mail-sender.ts';
import { NotificationsService } from '../../notifications/notifications.service.ts';
import { Clock } from '../../time/clock.ts';
import { addMilliseconds, HOUR_MS } from '../../time/durations.ts';
import { ModeratorsRepository } from '../moderators/moderators.repository.ts';
import { createAlertMail } from './alert-mail.ts';
import { AlertsRepository } from './alerts.repository.ts';

const MAIL_QUEUE = 'moderator-alert-mail';
const OVERDUE_AGE_MS = HOUR_MS;
const REMINDER_INTERVAL_MS = HOUR_MS;

@Injectable()
export class AlertsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly repository: AlertsRepository,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly mailSender: MailSender,
    private readonly moderators: ModeratorsRepository,
    private readonly notifications: NotificationsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSchedule('alert-moderators', '* * * * *', () =>
      this.alertModerators(),
    );
    this.jobs.registerWorker<Mail>(MAIL_QUEUE, mail =>
      this.mailSender.send(mail),
    );
  }

  /** Alerts for each new urgent report, and hourly while any item is urgent or overdue. */
  alertModerators(): Promise<void> {
    const time = this.clock.getTime();
    const overdueTime = addMilliseconds(time, -OVERDUE_AGE_MS);
    return this.database.runTransaction(async transaction => {
      await this.repository.deleteAlertsBefore(
        transaction,
        addMilliseconds(time, -REMINDER_INTERVAL_MS),
      );
      if (
        !(await this.repository.insertMissingAlerts(
          transaction,
          overdueTime,
          time,
        ))
      ) {
        return;
      }
      const counts = await this.repository.countItems(transaction, overdueTime);
      const moderators = await this.moderators.listModerators(transaction);
      for (const { id, email, language } of moderators.filter(
        ({ is_active }) => is_active,
      )) {
        await this.notifications.createNotification(transaction, {
          userId: id,
          kind: 'moderation_alert',
        });
        await this.jobs.enqueueJob(transaction, MAIL_QUEUE, {
          to: email,
          ...createAlertMail(language, counts),
        });
      }
    });
  }
}
