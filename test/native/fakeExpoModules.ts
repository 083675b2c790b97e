import { hash, randomUUID } from "node:crypto";

const answering = (value) => jest.fn(async () => value);
const GRANTED = { granted: true, canAskAgain: true, status: "granted" };

/** Laid over jest-expo's blank mocks of Expo's native modules. */
export const expoModules = {
  ExpoApplication: { applicationId: "com.bedroll.app" },
  ExpoBackgroundTask: {
    getStatusAsync: answering(2),
    registerTaskAsync: answering(),
    unregisterTaskAsync: answering(),
  },
  ExpoCrypto: {
    randomUUID,
    digestStringAsync: async (algorithm, text, { encoding }) => hash(algorithm, text, encoding),
  },
  ExpoDevice: { isDevice: true, hasPlatformFeatureAsync: answering(true) },
  ExpoImage: { prefetch: answering(true) },
  ExpoLocalAuthentication: {
    hasHardwareAsync: answering(true),
    isEnrolledAsync: answering(true),
    authenticateAsync: answering({ success: true }),
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: answering() },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: answering(GRANTED),
    requestPermissionsAsync: answering(GRANTED),
  },
  ExpoNotificationPresenter: {
    dismissNotificationAsync: answering(),
    dismissAllNotificationsAsync: answering(),
  },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: answering(),
    cancelScheduledNotificationAsync: answering(),
  },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
  },
  ExpoSharing: { shareAsync: answering() },
  ExpoTaskManager: { isTaskRegisteredAsync: answering(false) },
};

const core = jest.requireMock("expo-modules-core");
const blank = core.requireOptionalNativeModule;
core.requireNativeModule = core.requireOptionalNativeModule = (name) => {
  if (name === "ExpoGo") return null;
  return name in expoModules ? Object.assign(blank(name) ?? {}, expoModules[name]) : blank(name);
};
