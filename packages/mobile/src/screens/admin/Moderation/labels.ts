// The words that moderators see.
import type { Schemas } from '../../../services/schemas';

export const FLAG_REASON_LABELS: Record<Schemas['FlagReason'], string> = {
  inaccurate: 'Inaccurate',
  offensive: 'Offensive',
  spam: 'Spam',
  other: 'Other',
};

/** The first name, or a short form of the id for a user who gave none. */
export function formatUserName(
  userId: string,
  displayName: string | undefined
): string {
  return displayName || `Driver\u00A0${userId.slice(0, 4).toUpperCase()}`;
}

export function countFlags({ flags }: Schemas['ModerationCase']): number {
  return flags.reduce((total, flag) => total + flag.count, 0);
}
