export const TIME_OFF_TYPES = ['vacation', 'sick', 'permit'] as const;
export const TIME_OFF_STATUSES = ['pending', 'approved', 'rejected'] as const;
