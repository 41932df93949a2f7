import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AvatarArtService } from '../avatar-art/avatar-art.service.ts';
import { Database } from '../database/database.ts';
import { NotFoundError } from '../http/api-error.ts';
import { JobsService } from '../jobs/jobs.service.ts';
import { FileStorage } from '../storage/file-storage.ts';
import { Clock } from '../time/clock.ts';
import { addMilliseconds, DAY_MS } from '../time/durations.ts';
import { AvatarsRepository } from './avatars.repository.ts';
import {
  IMAGE_VARIANTS,
  type AvatarImageParams,
  type ImageVariant,
  type ItemImageParams,
  type OptionImageParams,
} from './avatars.schemas.ts';
import { ImageCacheService } from './image-cache.service.ts';
import {
  specifyAvatarImage,
  specifyItemImage,
  specifyOptionImage,
} from './image-specifications.ts';

// Other members' cached lists name a replaced appearance's hash for a while.
const RETIRED_APPEARANCE_RETENTION_MS = 7 * DAY_MS;

// Has one subdirectory per art version.
const THUMBNAIL_DIRECTORY = 'avatar-art';

export function getAvatarImageKey(
  avatarHash: string,
  variant: ImageVariant,
): string {
  return `avatars/${avatarHash.slice(0, 2)}/${avatarHash}-${variant}.webp`;
}

@Injectable()
export class AvatarImagesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly repository: AvatarsRepository,
    private readonly artService: AvatarArtService,
    private readonly cache: ImageCacheService,
    private readonly storage: FileStorage,
    private readonly jobs: JobsService,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSchedule(
      'delete-retired-avatar-images',
      '20 4 * * *',
      async () => {
        await this.deleteRetiredImages();
        await this.deleteOutdatedThumbnails();
      },
    );
  }

  getAvatarImage({ avatar_hash, variant }: AvatarImageParams): Promise<Buffer> {
    return this.cache.getImage(
      getAvatarImageKey(avatar_hash, variant),
      async () => {
        const appearance = await this.repository.findAppearance(
          this.database,
          avatar_hash,
        );
        if (!appearance) {
          throw new NotFoundError();
        }
        return specifyAvatarImage(this.artService.art, appearance, variant);
      },
    );
  }

  getItemImage({ frame, item_id }: ItemImageParams): Promise<Buffer> {
    const { art, version } = this.artService;
    const item = art.catalog.items.find(({ id }) => id === item_id);
    if (!item) {
      throw new NotFoundError();
    }
    return this.cache.getImage(
      `${THUMBNAIL_DIRECTORY}/${version}/${frame}/${item.id}.webp`,
      () => specifyItemImage(art, frame, item),
    );
  }

  getOptionImage(params: OptionImageParams): Promise<Buffer> {
    const { art, version } = this.artService;
    const key = `${THUMBNAIL_DIRECTORY}/${version}/${params.frame}/${params.kind}-${params.slug}.webp`;
    return this.cache.getImage(key, () => specifyOptionImage(art, params));
  }

  /** An image that some member still uses is rendered again on request. */
  async deleteRetiredImages(): Promise<void> {
    const retiredBefore = addMilliseconds(
      this.clock.getTime(),
      -RETIRED_APPEARANCE_RETENTION_MS,
    );
    // The row goes last, so that the job's retry finds a file that could not be deleted.
    for (const hash of await this.repository.listRetiredHashes(
      this.database,
      retiredBefore,
    )) {
      await Promise.all(
        IMAGE_VARIANTS.map(variant =>
          this.storage.deleteFile(getAvatarImageKey(hash, variant)),
        ),
      );
      await this.repository.deleteRetiredAppearance(
        this.database,
        hash,
        retiredBefore,
      );
    }
  }

  /** Requests are always answered with the current art, so no other version is read. */
  async deleteOutdatedThumbnails(): Promise<void> {
    for (const version of await this.storage.listDirectory(
      THUMBNAIL_DIRECTORY,
    )) {
      if (version !== this.artService.version) {
        await this.storage.deleteDirectory(`${THUMBNAIL_DIRECTORY}/${version}`);
      }
    }
  }
}
