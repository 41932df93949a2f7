import { Injectable } from '@nestjs/common';
import type { Queryable } from '../database/queryable.ts';
import type { MemberSummary } from './members.schemas.ts';

type MemberRow = Omit<MemberSummary, 'age'> & { birth_date: string };

@Injectable()
export class MembersRepository {
  listVisibleMembers(
    queryable: Queryable,
    viewerId: string,
    memberIds: string[],
  ): Promise<MemberRow[]> {
    return queryable.query(
      {
        name: 'list_visible_members',
        text: `SELECT users.id, nickname, birth_date, prefecture, gender, purpose,
                      verification = 'approved' AS is_verified, avatars.image_hash AS avatar_hash
               FROM users
               LEFT JOIN avatars ON avatars.user_id = users.id
               JOIN visible_members($1) visible ON visible.id = users.id
               WHERE users.id = ANY($2)`,
      },
      [viewerId, memberIds],
    );
  }
}
