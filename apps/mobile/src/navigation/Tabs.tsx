import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { useSetting } from '../store/settings';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { WhileFocused } from './WhileFocused';

const Tab = createBottomTabNavigator<TabRoutes>();

const tabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

const screenLayout = ({ children }: { children: ReactElement }): ReactElement => (
  <WhileFocused>
    <ErrorBoundary tab>{children}</ErrorBoundary>
  </WhileFocused>
);

/** Onboarding stands in for the tabs only, so a link to a story opens that story even on a first visit. */
export function Tabs(): ReactElement {
  if (useSetting('level') === null) return <OnboardingScreen />;
  return (
    <Tab.Navigator
      tabBar={tabBar}
      screenLayout={screenLayout}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Review" component={ReviewScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
