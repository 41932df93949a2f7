import { Module } from '@nestjs/common';
import { HealthController } from './health.controller.ts';
import { MetricsService } from './metrics.service.ts';

@Module({ controllers: [HealthController], providers: [MetricsService] })
export class OperationsModule {}
