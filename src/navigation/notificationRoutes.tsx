import {CalendarSyncScreen} from '../screens/calendarSync/CalendarSyncScreen';
import {NotificationSettingsScreen} from '../screens/notifications/NotificationSettingsScreen';
import {Stack} from './Stack';

export type NotificationParamList = {
  NotificationSettings: undefined;
  CalendarSync: undefined;
};

export const notificationRoutes = (
  <>
    <Stack.Screen
      name="NotificationSettings"
      component={NotificationSettingsScreen}
    />
    <Stack.Screen name="CalendarSync" component={CalendarSyncScreen} />
  </>
);
