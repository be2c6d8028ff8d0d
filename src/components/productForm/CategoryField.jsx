import {useField} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {filterBySearch} from '../../domain/text';
import {useCatalogSummary} from '../../hooks/useProducts';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import IconButton from '../common/IconButton';
import SelectSheet from '../common/SelectSheet';
import TextField from '../forms/TextField';

const MAX_SUGGESTIONS = 6;

function listSuggestions(categories, text) {
  return text === '' || categories.includes(text)
    ? []
    : filterBySearch(categories, text, category => category).slice(
        0,
        MAX_SUGGESTIONS,
      );
}

/** Free text, with the existing categories as suggestions and in a sheet. */
export default function CategoryField() {
  const {t} = useTranslation('products', {keyPrefix: 'form'});
  const [{value}, , {setValue}] = useField('category');
  const [isChoosing, setIsChoosing] = useState(false);
  const categories = useCatalogSummary().data?.categories ?? [];
  const suggestions = listSuggestions(categories, value.trim());

  return (
    <>
      <TextField
        name="category"
        label={t('category')}
        right={
          categories.length > 0 && (
            <IconButton
              icon="menu-down"
              label={t('chooseCategory')}
              style={styles.button}
              onPress={() => setIsChoosing(true)}
            />
          )
        }
      />
      {suggestions.length > 0 && (
        <ChipRow isScrollable>
          {suggestions.map(category => (
            <Chip
              key={category}
              label={category}
              onPress={() => setValue(category)}
            />
          ))}
        </ChipRow>
      )}
      {isChoosing && (
        <SelectSheet
          title={t('chooseCategory')}
          options={categories.map(label => ({value: label, label}))}
          value={value}
          onSelect={setValue}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {marginRight: -12},
});
