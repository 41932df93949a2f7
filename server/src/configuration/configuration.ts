import { z } from 'zod';
import { StartupError } from './startup-error.ts';
import {
  publicKeySchema,
  rootCertificateSchema,
} from './store-settings.schemas.ts';

const secretSchema = z
  .string()
  .regex(/^[0-9a-f]{64}$/i, 'expected the output of `openssl rand -hex 32`');
const portSchema = z.coerce.number().int().min(0).max(65_535);
const countSchema = z.coerce.number().int().positive();
const gatewayUrlSchema = z.url({ protocol: /^https?$/ });
const addressListSchema = z
  .string()
  .transform(text => text.split(',').map(address => address.trim()))
  .pipe(
    z.array(
      z
        .union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'expected an IP address or a CIDR range',
        )
        .refine(
          address => !address.endsWith('/0'),
          "a /0 range would let any client choose its address; give the proxy's range",
        ),
    ),
  );

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: countSchema.default(16),
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  REQUESTS_PER_MINUTE: countSchema.default(1200),
  TRUSTED_PROXIES: addressListSchema.optional(),
  IS_MULTI_PROCESS: z.stringbool().default(false),
  LOG_LEVEL: z.enum(['info', 'error', 'silent']).default('info'),
  JWT_SECRET: secretSchema,
  HASH_SECRET: secretSchema,
  ENCRYPTION_KEY: secretSchema,
  STORAGE_DIRECTORY: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  SMS_GATEWAY_URL: gatewayUrlSchema.optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  PUSH_GATEWAY_URL: gatewayUrlSchema.optional(),
  PUSH_GATEWAY_TOKEN: z.string().optional(),
  APP_STORE_ROOT_CERTIFICATE: rootCertificateSchema.optional(),
  APP_STORE_BUNDLE_ID: z.string().optional(),
  APP_STORE_ENVIRONMENT: z
    .enum(['Production', 'Sandbox'])
    .default('Production'),
  GOOGLE_PLAY_PUBLIC_KEY: publicKeySchema.optional(),
  GOOGLE_PLAY_PACKAGE_NAME: z.string().optional(),
  CODE_REQUESTS_PER_IP_PER_HOUR: countSchema.default(60),
  OPERATOR_NAME: z.string(),
  OPERATOR_ADDRESS: z.string(),
  OPERATOR_EMAIL: z.email(),
});

export type Environment = Record<string, string | undefined>;

/** Validated environment variables. The class is the injection token. */
export class Configuration {
  readonly settings: z.output<typeof environmentSchema>;

  constructor(environment: Environment) {
    const definedVariables = Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    );
    const result = environmentSchema.safeParse(definedVariables, {
      error: issue => (issue.input === undefined ? 'not set' : undefined),
    });
    if (!result.success) {
      const lines = result.error.issues.map(
        issue => `  ${String(issue.path[0])}: ${issue.message}`,
      );
      throw new StartupError(`Invalid configuration:\n${lines.join('\n')}`);
    }
    this.settings = result.data;
  }
}
