import { createHmac, createSecretKey, type KeyObject } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Configuration } from '../configuration/configuration.ts';

@Injectable()
export class KeyedHasher {
  private readonly key: KeyObject;

  constructor({ settings }: Configuration) {
    this.key = createSecretKey(settings.HASH_SECRET, 'hex');
  }

  /** HMAC-SHA-256. `domain` keeps hashes of one value for two uses unrelated. */
  computeHash(domain: string, value: string): string {
    return createHmac('sha256', this.key)
      .update(`${domain}:${value}`)
      .digest('base64url');
  }
}
