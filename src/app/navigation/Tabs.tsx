import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapIcon from 'lucide-react-native/icons/map';
import Users from 'lucide-react-native/icons/users';

import {FamilyScreen} from '../../features/family/screens/FamilyScreen';
import {CalendarScreen} from '../../features/history/screens/calendar/CalendarScreen';
import {HomeScreen} from '../../features/home/screens/HomeScreen';
import {createTabOptions, TabBar} from './TabBar';

export const Tabs = createBottomTabNavigator({
  tabBar: props => <TabBar {...props} />,
  screenOptions: {headerShown: false},
  screens: {
    Home: {screen: HomeScreen, options: createTabOptions(MapIcon, t => t('home.tab'))},
    Calendar: {
      screen: CalendarScreen,
      options: createTabOptions(CalendarDays, t => t('history.calendar.title')),
    },
    Family: {screen: FamilyScreen, options: createTabOptions(Users, t => t('family.title'))},
  },
});
