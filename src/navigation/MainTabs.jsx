import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import EventsScreen from '../screens/EventsScreen';
import ProductsScreen from '../screens/ProductsScreen';
import ReportsScreen from '../screens/ReportsScreen';
import SettingsScreen from '../screens/SettingsScreen';
import TodayScreen from '../screens/TodayScreen';
import {ROUTES} from './routes';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

export default function MainTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{headerShown: false}}
      tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name={ROUTES.today} component={TodayScreen} />
      <Tabs.Screen name={ROUTES.products} component={ProductsScreen} />
      <Tabs.Screen name={ROUTES.events} component={EventsScreen} />
      <Tabs.Screen name={ROUTES.reports} component={ReportsScreen} />
      <Tabs.Screen name={ROUTES.settings} component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
