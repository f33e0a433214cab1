// The rule for the name of a route or of a group of alternates.
import { z } from 'zod';

const MAX_NAME_LENGTH = 40;

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  // The server counts code points, where `length` counts an emoji twice.
  .refine(
    name => [...name].length <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer.`
  );

/** "Commute return", shortened to a valid name. */
export function buildReturnName(name: string): string {
  const suffix = ' return';
  return (
    [...name]
      .slice(0, MAX_NAME_LENGTH - suffix.length)
      .join('')
      .trimEnd() + suffix
  );
}
