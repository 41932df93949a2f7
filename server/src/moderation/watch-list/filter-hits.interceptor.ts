import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import { catchError, type Observable } from 'rxjs';
import type { AuthenticatedUser } from '../../http/access.decorator.ts';
import { ValidationError } from '../../http/api-error.ts';
import { WatchListService } from './watch-list.service.ts';

function isFilterHit(error: unknown): boolean {
  return (
    error instanceof ValidationError &&
    Object.values(error.fields ?? {}).includes('contact_details')
  );
}

/** Counts refusals of the contact-detail filter, which runs in request schemas, before any service. */
@Injectable()
export class FilterHitsInterceptor implements NestInterceptor {
  constructor(private readonly watchList: WatchListService) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    return next.handle().pipe(
      catchError(async (error: unknown) => {
        const { user } = context
          .switchToHttp()
          .getRequest<{ user?: AuthenticatedUser }>();
        if (user && isFilterHit(error)) {
          await this.watchList.recordFilterHit(user.id);
        }
        throw error;
      }),
    );
  }
}
