import {
  Body,
  Controller,
  Delete,
  Get,
  Param,
  Post as HttpPost,
  Query,
} from '@nestjs/common';
import {
  Access,
  type AuthenticatedUser,
  CurrentUser,
} from '../http/access.decorator.ts';
import { idSchema } from '../http/common.schemas.ts';
import type { Page } from '../http/pagination.ts';
import { Responds } from '../http/responds.decorator.ts';
import {
  type BoardList,
  boardListSchema,
  type NewPost,
  newPostSchema,
  type NewReply,
  newReplySchema,
  type Post,
  postPageSchema,
  type PostQuery,
  postQuerySchema,
  postSchema,
  type Reply,
  replyPageSchema,
  type ReplyQuery,
  replyQuerySchema,
  replySchema,
} from './community.schemas.ts';
import { EntriesService } from './entries.service.ts';
import { PostsService } from './posts.service.ts';
import { RepliesService } from './replies.service.ts';

@Controller()
export class CommunityController {
  constructor(
    private readonly posts: PostsService,
    private readonly replies: RepliesService,
    private readonly entries: EntriesService,
  ) {}

  @Get('boards')
  @Access('member')
  @Responds(200, boardListSchema)
  listBoards(@CurrentUser() user: AuthenticatedUser): Promise<BoardList> {
    return this.posts.listBoards(user.id);
  }

  @Get('posts')
  @Access('member')
  @Responds(200, postPageSchema)
  listPosts(
    @CurrentUser() user: AuthenticatedUser,
    @Query({ schema: postQuerySchema }) query: PostQuery,
  ): Promise<Page<Post>> {
    return this.posts.listPosts(user.id, query);
  }

  @HttpPost('posts')
  @Access('verified_member')
  @Responds(201, postSchema)
  createPost(
    @CurrentUser() user: AuthenticatedUser,
    @Body({ schema: newPostSchema }) post: NewPost,
  ): Promise<Post> {
    return this.posts.createPost(user.id, post);
  }

  @Get('posts/:id')
  @Access('member')
  @Responds(200, postSchema)
  getPost(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) postId: string,
  ): Promise<Post> {
    return this.posts.getPost(user.id, postId);
  }

  @Delete('posts/:id')
  @Access('member')
  @Responds(204)
  deletePost(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) postId: string,
  ): Promise<void> {
    return this.entries.deleteEntry('post', user.id, postId);
  }

  @Get('posts/:id/replies')
  @Access('member')
  @Responds(200, replyPageSchema)
  listReplies(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) postId: string,
    @Query({ schema: replyQuerySchema }) query: ReplyQuery,
  ): Promise<Page<Reply>> {
    return this.replies.listReplies(user.id, postId, query);
  }

  @HttpPost('posts/:id/replies')
  @Access('verified_member')
  @Responds(201, replySchema)
  createReply(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) postId: string,
    @Body({ schema: newReplySchema }) reply: NewReply,
  ): Promise<Reply> {
    return this.replies.createReply(user.id, postId, reply);
  }

  @Delete('replies/:id')
  @Access('member')
  @Responds(204)
  deleteReply(
    @CurrentUser() user: AuthenticatedUser,
    @Param('id', { schema: idSchema }) replyId: string,
  ): Promise<void> {
    return this.entries.deleteEntry('reply', user.id, replyId);
  }
}
