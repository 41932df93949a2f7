import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import {
  Injectable,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyAdapter } from '@nestjs/platform-fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { Configuration } from '../configuration/configuration.ts';
import { Database } from '../database/database.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';

/** Serves Prometheus metrics on METRICS_PORT, apart from the public port. */
@Injectable()
export class MetricsService implements OnModuleInit, OnApplicationShutdown {
  private readonly registry = new Registry();
  private server?: Server;

  constructor(
    private readonly configuration: Configuration,
    private readonly adapterHost: HttpAdapterHost<FastifyAdapter>,
    private readonly database: Database,
    private readonly realtime: RealtimeService,
  ) {}

  async onModuleInit(): Promise<void> {
    const { METRICS_PORT, METRICS_HOST } = this.configuration.settings;
    if (METRICS_PORT === undefined) {
      return;
    }
    collectDefaultMetrics({ register: this.registry });
    this.registerRequestHistogram();
    this.registerGauge('socket_connections', 'Connected sockets.', () =>
      this.realtime.countSockets(),
    );
    this.registerGauge(
      'database_waiting_queries',
      'Queries that wait for a connection.',
      () => this.database.countWaitingQueries(),
    );

    this.server = createServer((_request, response) => {
      this.registry.metrics().then(
        text =>
          response
            .setHeader('content-type', this.registry.contentType)
            .end(text),
        () => response.writeHead(500).end(),
      );
    });
    await once(this.server.listen(METRICS_PORT, METRICS_HOST), 'listening');
  }

  onApplicationShutdown(): void {
    this.server?.close();
  }

  private registerRequestHistogram(): void {
    const histogram = new Histogram({
      name: 'http_request_duration_seconds',
      help: 'Time from request to response.',
      labelNames: ['method', 'route', 'status'],
      registers: [this.registry],
    });
    this.adapterHost.httpAdapter
      .getInstance()
      .addHook('onResponse', (request, reply, done) => {
        const route = request.routeOptions.url ?? 'unknown';
        histogram.observe(
          { method: request.method, route, status: reply.statusCode },
          reply.elapsedTime / 1000,
        );
        done();
      });
  }

  private registerGauge(
    name: string,
    help: string,
    getValue: () => number,
  ): void {
    const gauge: Gauge = new Gauge({
      name,
      help,
      registers: [this.registry],
      collect: () => gauge.set(getValue()),
    });
  }
}
