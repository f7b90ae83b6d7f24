/**
 * Replaces a library's Swift or Kotlin module with mock functions, so that the library's own JavaScript still runs.
 * The tests configure the mocks with the results and error codes found in the native sources.
 */
function mockNativeModule(moduleName, functionNames) {
  const mocks = Object.fromEntries(functionNames.map((functionName) => [functionName, jest.fn()]));
  globalThis.expo.modules[moduleName] = { ...mocks, __expo_module_name__: moduleName };
  beforeEach(() => Object.values(mocks).forEach((mock) => mock.mockReset()));
  return mocks;
}

export const schedulerModule = mockNativeModule('ExpoNotificationScheduler', [
  'scheduleNotificationAsync',
  'getAllScheduledNotificationsAsync',
  'cancelScheduledNotificationAsync',
]);
export const permissionsModule = mockNativeModule('ExpoNotificationPermissionsModule', [
  'getPermissionsAsync',
  'requestPermissionsAsync',
]);
export const channelModule = mockNativeModule('ExpoNotificationChannelManager', [
  'getNotificationChannelAsync',
  'setNotificationChannelAsync',
]);
export const emitterModule = mockNativeModule('ExpoNotificationsEmitter', [
  'getLastNotificationResponse',
  'clearLastNotificationResponse',
]);
export const handlerModule = mockNativeModule('ExpoNotificationsHandlerModule', [
  'handleNotificationAsync',
  'startObserving',
]);
export const intentModule = mockNativeModule('ExpoIntentLauncher', ['startActivity']);
export const sharingModule = mockNativeModule('ExpoSharing', ['shareAsync']);
export const printModule = mockNativeModule('ExpoPrint', ['printToFileAsync']);
export const pickerModule = mockNativeModule('ExpoDocumentPicker', ['getDocumentAsync']);
export const calendarModule = mockNativeModule('ExpoCalendar', [
  'getCalendarPermissionsAsync',
  'requestCalendarPermissionsAsync',
  'getCalendarsAsync',
  'saveCalendarAsync',
  'getEventsAsync',
  'getEventByIdAsync',
  'saveEventAsync',
  'deleteEventAsync',
]);

// expo-notifications requires these modules at import. The app calls none of their functions.
mockNativeModule('ExpoNotificationChannelGroupManager', []);
mockNativeModule('ExpoNotificationCategoriesModule', []);
mockNativeModule('ExpoNotificationPresenter', []);
mockNativeModule('ExpoTopicSubscriptionModule', []);
mockNativeModule('ExpoBackgroundNotificationTasksModule', []);
