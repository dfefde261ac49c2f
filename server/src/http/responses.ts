import { errorSchema } from '../../../contract/api';

/** A route's replies: its own on success, and the one error shape otherwise. */
export const replies = <Schema>(success: Schema) => ({
  200: success,
  '4xx': errorSchema,
  '5xx': errorSchema,
});
