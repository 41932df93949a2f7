import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import { SERVER_DIRECTORY } from '../configuration/server-directory.ts';
import { loadAvatarArt, type AvatarArt } from './load-avatar-art.ts';

export const AVATAR_ART_DIRECTORY = join(SERVER_DIRECTORY, 'assets', 'avatar');

export function hashContent(content: string): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 32);
}

/** The art files, loaded once at start. */
@Injectable()
export class AvatarArtService {
  readonly art: AvatarArt = loadAvatarArt(AVATAR_ART_DIRECTORY);
  /** Changes whenever any art file does. */
  readonly version = hashContent(JSON.stringify(this.art));
}
