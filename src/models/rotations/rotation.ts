export const ROTATION_LENGTH = { min: 2, max: 84 };
