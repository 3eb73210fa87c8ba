import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CommunityScreen } from '@/app/community/community.screen';
import { CompanionScreen } from '@/app/companion/companion.screen';
import { HomeScreen } from '@/app/home/home.screen';
import { JourneyScreen } from '@/app/journey/journey.screen';
import { LibraryScreen } from '@/app/library/library.screen';

import { ReminderEffects } from './reminder-effects';
import { TabBar } from './tab-bar';

export const Tabs = createBottomTabNavigator({
  layout: ({ children }) => (
    <>
      {children}
      <ReminderEffects />
    </>
  ),
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Home: HomeScreen,
    Journey: JourneyScreen,
    Companion: CompanionScreen,
    Community: CommunityScreen,
    Library: LibraryScreen,
  },
});
