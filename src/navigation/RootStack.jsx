import {createStackNavigator} from '@react-navigation/stack';
import {useReducedMotion} from 'react-native-reanimated';
import {useAccountState} from '../hooks/useSessionState';
import CardFeeScreen from '../screens/CardFeeScreen';
import CurrencyScreen from '../screens/CurrencyScreen';
import DailyLogScreen from '../screens/DailyLogScreen';
import DayDetailScreen from '../screens/DayDetailScreen';
import EventDetailScreen from '../screens/EventDetailScreen';
import EventEditScreen from '../screens/EventEditScreen';
import EventEndScreen from '../screens/EventEndScreen';
import ExpenseEditScreen from '../screens/ExpenseEditScreen';
import ExpensesScreen from '../screens/ExpensesScreen';
import ExportScreen from '../screens/ExportScreen';
import PaymentScreen from '../screens/PaymentScreen';
import ProductEditScreen from '../screens/ProductEditScreen';
import ProductImportScreen from '../screens/ProductImportScreen';
import RankingScreen from '../screens/RankingScreen';
import SaleDetailScreen from '../screens/SaleDetailScreen';
import SaleEditScreen from '../screens/SaleEditScreen';
import SalesScreen from '../screens/SalesScreen';
import SignInScreen from '../screens/SignInScreen';
import SignInCodeScreen from '../screens/SignInCodeScreen';
import StockCountScreen from '../screens/StockCountScreen';
import StockHistoryScreen from '../screens/StockHistoryScreen';
import {AccountStatus} from '../services/account/AccountStatus';
import MainTabs from './MainTabs';
import {ROUTES} from './routes';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = {headerShown: false, cardStyle: {flex: 1}};
const REDUCED_MOTION_OPTIONS = {...SCREEN_OPTIONS, animation: 'none'};

export default function RootStack() {
  const {status, hasPassedWelcome} = useAccountState();
  const screenOptions = useReducedMotion()
    ? REDUCED_MOTION_OPTIONS
    : SCREEN_OPTIONS;
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {hasPassedWelcome && (
        <Stack.Group>
          <Stack.Screen name={ROUTES.tabs} component={MainTabs} />
          <Stack.Screen name={ROUTES.payment} component={PaymentScreen} />
          <Stack.Screen name={ROUTES.sales} component={SalesScreen} />
          <Stack.Screen name={ROUTES.saleDetail} component={SaleDetailScreen} />
          <Stack.Screen name={ROUTES.saleEdit} component={SaleEditScreen} />
          <Stack.Screen
            name={ROUTES.productEdit}
            component={ProductEditScreen}
          />
          <Stack.Screen
            name={ROUTES.stockHistory}
            component={StockHistoryScreen}
          />
          <Stack.Screen name={ROUTES.stockCount} component={StockCountScreen} />
          <Stack.Screen name={ROUTES.eventEdit} component={EventEditScreen} />
          <Stack.Screen
            name={ROUTES.eventDetail}
            component={EventDetailScreen}
          />
          <Stack.Screen name={ROUTES.eventEnd} component={EventEndScreen} />
          <Stack.Screen
            name={ROUTES.expenseEdit}
            component={ExpenseEditScreen}
          />
          <Stack.Screen name={ROUTES.expenses} component={ExpensesScreen} />
          <Stack.Screen name={ROUTES.dayDetail} component={DayDetailScreen} />
          <Stack.Screen name={ROUTES.dailyLog} component={DailyLogScreen} />
          <Stack.Screen name={ROUTES.ranking} component={RankingScreen} />
          <Stack.Screen name={ROUTES.currency} component={CurrencyScreen} />
          <Stack.Screen name={ROUTES.cardFee} component={CardFeeScreen} />
          <Stack.Screen
            name={ROUTES.productImport}
            component={ProductImportScreen}
          />
          <Stack.Screen name={ROUTES.export} component={ExportScreen} />
        </Stack.Group>
      )}
      {/* These close by themselves after a sign-in, and after "Use without account" changes the key. */}
      {status !== AccountStatus.SIGNED_IN && (
        <Stack.Group navigationKey={hasPassedWelcome ? 'app' : 'welcome'}>
          <Stack.Screen name={ROUTES.signIn} component={SignInScreen} />
          <Stack.Screen name={ROUTES.signInCode} component={SignInCodeScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
