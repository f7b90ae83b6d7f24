import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A device without a motor rejects, and the action has happened all the same.
const ignore = (): void => undefined;

export const feelChoice = (): void => void selectionAsync().catch(ignore);
export const feelSuccess = (): void => void notificationAsync(NotificationFeedbackType.Success).catch(ignore);
