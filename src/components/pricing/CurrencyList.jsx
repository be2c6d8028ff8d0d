import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator, useTheme} from 'react-native-paper';
import {searchCurrencies} from '../../domain/currencySearch';
import {SCREEN_MARGIN} from '../../theme/tokens';
import Badge from '../common/Badge';
import CardList from '../common/CardList';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import NoMatchState from '../common/NoMatchState';
import SearchField from '../common/SearchField';
import Text from '../common/Text';

function getCode(currency) {
  return currency.code;
}

/** `pendingCode` is the currency that is being saved, or null. */
export default function CurrencyList({selectedCode, pendingCode, onSelect}) {
  const {t} = useTranslation('products', {keyPrefix: 'currency'});
  const {colors} = useTheme();
  const [searchText, setSearchText] = useState('');
  const currencies = searchCurrencies(searchText, selectedCode);

  function renderRow({code, name}) {
    const isSelected = code === selectedCode;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        aria-busy={code === pendingCode}
        disabled={pendingCode !== null}
        left={
          <Badge
            label={code}
            tone={isSelected ? 'highlight' : 'neutral'}
            style={styles.code}
          />
        }
        title={name}
        right={
          code === pendingCode ? (
            <ActivityIndicator aria-hidden size={20} color={colors.link} />
          ) : (
            isSelected && <Icon name="check" color="link" />
          )
        }
        onPress={() => onSelect(code)}
      />
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label={t('search')}
          value={searchText}
          onChangeText={setSearchText}
        />
        <Text variant="caption" color="textSecondary">
          {t('notice')}
        </Text>
      </View>
      {currencies.length === 0 ? (
        <NoMatchState searchText={searchText} />
      ) : (
        <CardList
          key={searchText}
          items={currencies}
          getKey={getCode}
          renderRow={renderRow}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12, gap: 8},
  code: {minWidth: 52, justifyContent: 'center'},
});
