import { UserError } from '@/domain/user-error';

/** A refused permission, which only the system's settings can grant. */
export class PermissionError extends UserError {
  override name = 'PermissionError';
}
