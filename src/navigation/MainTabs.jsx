import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import SignInRedirect from '../components/account/SignInRedirect';
import {useAccountState} from '../hooks/useSessionState';
import EventsScreen from '../screens/EventsScreen';
import ProductsScreen from '../screens/ProductsScreen';
import ReportsScreen from '../screens/ReportsScreen';
import SettingsScreen from '../screens/SettingsScreen';
import TodayScreen from '../screens/TodayScreen';
import {AccountStatus} from '../services/account/AccountStatus';
import {ROUTES} from './routes';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

export default function MainTabs() {
  const isExpired = useAccountState(
    state => state.status === AccountStatus.EXPIRED,
  );
  return (
    <>
      {isExpired && <SignInRedirect />}
      <Tabs.Navigator
        screenOptions={{headerShown: false}}
        tabBar={props => <TabBar {...props} />}>
        <Tabs.Screen name={ROUTES.today} component={TodayScreen} />
        <Tabs.Screen name={ROUTES.products} component={ProductsScreen} />
        <Tabs.Screen name={ROUTES.events} component={EventsScreen} />
        <Tabs.Screen name={ROUTES.reports} component={ReportsScreen} />
        <Tabs.Screen name={ROUTES.settings} component={SettingsScreen} />
      </Tabs.Navigator>
    </>
  );
}
