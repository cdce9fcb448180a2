import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import MapIcon from 'lucide-react-native/icons/map';

import {HomeScreen} from '../../features/home/HomeScreen';
import {createTabOptions, TabBar} from './TabBar';

export const Tabs = createBottomTabNavigator({
  tabBar: props => <TabBar {...props} />,
  screenOptions: {headerShown: false},
  screens: {
    Home: {screen: HomeScreen, options: createTabOptions(MapIcon, t => t('home.tab'))},
  },
});
