export type NotificationParamList = {
  NotificationSettings: undefined;
  CalendarSync: undefined;
};

export const notificationRoutes = <></>;
