import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { NotFoundError } from '../http/api-error.ts';
import {
  getCreationPosition,
  loadTimePage,
  type Page,
} from '../http/pagination.ts';
import { MembersService } from '../members/members.service.ts';
import { Clock } from '../time/clock.ts';
import type {
  BoardList,
  NewPost,
  Post,
  PostQuery,
} from './community.schemas.ts';
import { EntryAdmissionService } from './entry-admission.service.ts';
import { type PostRow, PostsRepository } from './posts.repository.ts';

const RECENT_REPLIER_COUNT = 3;

function listRecentReplierIds(row: PostRow): string[] {
  return [...new Set(row.reply_authors)].slice(0, RECENT_REPLIER_COUNT);
}

@Injectable()
export class PostsService {
  constructor(
    private readonly database: Database,
    private readonly repository: PostsRepository,
    private readonly admission: EntryAdmissionService,
    private readonly members: MembersService,
    private readonly clock: Clock,
  ) {}

  async listBoards(viewerId: string): Promise<BoardList> {
    return { items: await this.repository.listBoards(this.database, viewerId) };
  }

  async listPosts(
    viewerId: string,
    { board, ...query }: PostQuery,
  ): Promise<Page<Post>> {
    const page = await loadTimePage(
      query,
      (before, limit) =>
        this.repository.listPosts(this.database, viewerId, {
          board,
          before,
          limit,
        }),
      getCreationPosition,
    );
    return { ...page, items: await this.buildPosts(viewerId, page.items) };
  }

  async getPost(viewerId: string, postId: string): Promise<Post> {
    const row = await this.repository.findPost(this.database, viewerId, postId);
    const [post] = row ? await this.buildPosts(viewerId, [row]) : [];
    if (!post) {
      throw new NotFoundError();
    }
    return post;
  }

  async createPost(authorId: string, post: NewPost): Promise<Post> {
    const review = await this.admission.admitEntry(authorId, post.body);
    const postId = await this.repository.insertPost(this.database, {
      ...post,
      author: authorId,
      review,
      time: this.clock.getTime(),
    });
    return this.getPost(authorId, postId);
  }

  private async buildPosts(viewerId: string, rows: PostRow[]): Promise<Post[]> {
    const summaries = await this.members.getSummaries(
      viewerId,
      rows.flatMap(row => [row.author, ...listRecentReplierIds(row)]),
    );
    return rows.flatMap(row => {
      const author = summaries.get(row.author);
      const recentRepliers = listRecentReplierIds(row).flatMap(
        id => summaries.get(id) ?? [],
      );
      return author
        ? {
            ...row,
            author,
            reply_count: row.reply_authors.length,
            recent_repliers: recentRepliers,
          }
        : [];
    });
  }
}
