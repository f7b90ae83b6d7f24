/** `askable` means that the system would still show its prompt. After `denied` only its settings can help. */
export type Permission = 'granted' | 'askable' | 'denied';
