import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { HomeScreen } from '@/app/home/home.screen';
import { LibraryScreen } from '@/app/library/library.screen';

import { TabBar } from './tab-bar';

export const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Home: HomeScreen,
    Library: LibraryScreen,
  },
});
