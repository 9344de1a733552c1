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
  </>
);
