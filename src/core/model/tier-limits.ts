const FREE_TAKE_LIMIT_SEC = 360;
export const PREMIUM_TAKE_LIMIT_SEC = 1800;

/** The recorder warns when this much time remains. */
export const TAKE_LIMIT_WARNING_SEC = 30;

export function getTakeLimitSec(isPremium: boolean): number {
  return isPremium ? PREMIUM_TAKE_LIMIT_SEC : FREE_TAKE_LIMIT_SEC;
}
