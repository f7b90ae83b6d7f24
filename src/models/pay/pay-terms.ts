export const HOURLY_RATE_BOUNDS = { min: 0, max: 1_000_000 };
export const PREMIUM_BOUNDS = { min: 0, max: 1000 };
