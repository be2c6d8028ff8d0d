import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import CartBar from '../components/cart/CartBar';
import EmptyState from '../components/common/EmptyState';
import Overlay from '../components/common/Overlay';
import QueryState from '../components/common/QueryState';
import OverdueEventNotice from '../components/today/OverdueEventNotice';
import SellingView from '../components/today/SellingView';
import TodayHeader from '../components/today/TodayHeader';
import {useCurrentDate} from '../hooks/useCurrentDate';
import {useKeepAwake} from '../hooks/useKeepAwake';
import {useProducts} from '../hooks/useProducts';
import {useProductsById} from '../hooks/useProductsById';
import {useTodaySummary} from '../hooks/useTodaySummary';
import {ROUTES} from '../navigation/routes';

function FirstProductState() {
  const {t} = useTranslation('selling', {keyPrefix: 'today.empty'});
  const navigation = useNavigation();
  return (
    <EmptyState
      title={t('title')}
      message={t('message')}
      action={{
        label: t('action'),
        icon: 'plus',
        onPress: () => navigation.navigate(ROUTES.productEdit),
      }}
      secondaryAction={{
        label: t('import'),
        onPress: () => navigation.navigate(ROUTES.productImport),
      }}
    />
  );
}

function TodayContent({day, summary, products}) {
  const {event, totals, recentSales} = summary;
  const productsById = useProductsById(products);
  useKeepAwake(event !== null);

  const header = (
    <>
      <TodayHeader day={day} event={event} totals={totals} />
      {event && <OverdueEventNotice event={event} day={day} />}
    </>
  );

  return (
    <>
      {products.length === 0 && recentSales.length === 0 ? (
        <>
          {header}
          <FirstProductState />
        </>
      ) : (
        <SellingView
          header={header}
          products={products}
          recentSales={recentSales}
        />
      )}
      <Overlay>
        <CartBar productsById={productsById} />
      </Overlay>
    </>
  );
}

export default function TodayScreen() {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const day = useCurrentDate();
  const summaryQuery = useTodaySummary(day);
  const productsQuery = useProducts();

  return (
    <View style={styles.screen}>
      <View style={{height: insets.top, backgroundColor: colors.header}} />
      <QueryState query={summaryQuery}>
        {summary => (
          <QueryState query={productsQuery}>
            {products => (
              <TodayContent day={day} summary={summary} products={products} />
            )}
          </QueryState>
        )}
      </QueryState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
