import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';

import {TabBar} from '../components/TabBar';
import {useUnreadCount} from '../hooks/news/useUnreadCount';
import {BookingsScreen} from '../screens/bookings/BookingsScreen';
import {ClubScreen} from '../screens/club/ClubScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {NewsScreen} from '../screens/news/NewsScreen';
import {ProfileScreen} from '../screens/profile/ProfileScreen';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  const {t} = useTranslation();
  const unreadCount = useUnreadCount();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={{title: t('common.tabs.home')}}
      />
      <Tab.Screen
        name="Bookings"
        component={BookingsScreen}
        options={{title: t('common.tabs.bookings')}}
      />
      <Tab.Screen
        name="News"
        component={NewsScreen}
        options={{
          title: t('common.tabs.news'),
          tabBarBadge: unreadCount,
          tabBarAccessibilityLabel:
            unreadCount > 0
              ? t('common.tabs.newsWithUnread', {count: unreadCount})
              : undefined,
        }}
      />
      <Tab.Screen
        name="Club"
        component={ClubScreen}
        options={{title: t('common.tabs.club')}}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={{title: t('common.tabs.profile')}}
      />
    </Tab.Navigator>
  );
}
