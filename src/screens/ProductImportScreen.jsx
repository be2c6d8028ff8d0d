import {useTranslation} from 'react-i18next';
import Button from '../components/common/Button';
import Screen from '../components/common/Screen';
import ScreenBody from '../components/common/ScreenBody';
import ScreenFooter from '../components/common/ScreenFooter';
import ImportErrorState from '../components/csv/ImportErrorState';
import ImportIntro from '../components/csv/ImportIntro';
import ImportPreview from '../components/csv/ImportPreview';
import TaskProgress from '../components/csv/TaskProgress';
import {useConfirm} from '../context/ConfirmContext';
import {useFormatter} from '../context/FormatterContext';
import {useSnackbar} from '../context/SnackbarContext';
import {useShowError} from '../hooks/useErrorMessage';
import {useImportFile, useImportProducts} from '../hooks/useProductImport';

function FileChooser({file}) {
  const {t} = useTranslation('csv', {keyPrefix: 'import'});
  return (
    <>
      {file.error ? (
        <ScreenBody isScrollable={false}>
          <ImportErrorState error={file.error} />
        </ScreenBody>
      ) : (
        <ImportIntro />
      )}
      <ScreenFooter>
        {file.isReading ? (
          <TaskProgress label={t('reading')} fraction={file.progress} />
        ) : (
          <Button
            icon="folder-open-outline"
            label={t(file.error ? 'chooseAnother' : 'choose')}
            onPress={file.pickFile}
          />
        )}
      </ScreenFooter>
    </>
  );
}

export default function ProductImportScreen({navigation}) {
  const {t} = useTranslation('csv', {keyPrefix: 'import'});
  const {currency, formatInteger} = useFormatter();
  const confirm = useConfirm();
  const {showSnackbar} = useSnackbar();
  const showError = useShowError();
  const file = useImportFile();
  const {addProducts, hasStarted, progress} = useImportProducts();

  function confirmCurrency(foreignCurrency) {
    return confirm({
      title: t('currency.title', {currency}),
      message: t('currency.message', {foreignCurrency, currency}),
      confirmLabel: t('currency.confirm', {currency}),
    });
  }

  async function handleImport({candidates, foreignCurrency}) {
    if (foreignCurrency && !(await confirmCurrency(foreignCurrency))) {
      return;
    }
    try {
      const count = await addProducts(candidates);
      showSnackbar({
        message: t('added', {count, formattedCount: formatInteger(count)}),
      });
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Screen title={t('title')}>
      {file.data ? (
        <ImportPreview
          key={file.data.id}
          file={file.data}
          importProgress={hasStarted ? progress : null}
          onPickFile={file.pickFile}
          onImport={handleImport}
        />
      ) : (
        <FileChooser file={file} />
      )}
    </Screen>
  );
}
