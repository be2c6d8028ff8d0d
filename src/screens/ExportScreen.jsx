import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../components/common/Button';
import RowCard from '../components/common/RowCard';
import Screen from '../components/common/Screen';
import ScreenBody from '../components/common/ScreenBody';
import ScreenFooter from '../components/common/ScreenFooter';
import SectionHeader from '../components/common/SectionHeader';
import SwitchRow from '../components/common/SwitchRow';
import ChoiceRow from '../components/csv/ChoiceRow';
import ExportRangePicker from '../components/csv/ExportRangePicker';
import ExportTotalsCard from '../components/csv/ExportTotalsCard';
import TaskProgress from '../components/csv/TaskProgress';
import {useFormatter} from '../context/FormatterContext';
import {useSnackbar} from '../context/SnackbarContext';
import {EXPORT_KINDS} from '../domain/csv/exportColumns';
import {getPresetRange} from '../domain/dateRange';
import {RuleError} from '../domain/RuleError';
import {useCurrentDate} from '../hooks/useCurrentDate';
import {useShowError} from '../hooks/useErrorMessage';
import {useAllTimeRange, useExport} from '../hooks/useExport';

const NUMBER_FORMATS = {point: '.', comma: ','};

function getInitialSelection(range, today) {
  return range
    ? {preset: null, range}
    : {preset: 'thisYear', range: getPresetRange('thisYear', today)};
}

export default function ExportScreen({route}) {
  const {t} = useTranslation('csv', {keyPrefix: 'export'});
  const formatter = useFormatter();
  const today = useCurrentDate();
  const {showSnackbar} = useSnackbar();
  const showError = useShowError();
  const [selection, setSelection] = useState(() =>
    getInitialSelection(route.params?.range, today),
  );
  const {data: allTimeRange} = useAllTimeRange(today);
  // "All time" grows with the records that sync in while the screen is open.
  const range =
    (selection.preset === 'allTime' && allTimeRange) || selection.range;
  const [kinds, setKinds] = useState(EXPORT_KINDS);
  const [decimalSeparator, setDecimalSeparator] = useState(
    formatter.decimalSeparator,
  );
  const {startExport, cancelExport, progress} = useExport({
    onError: error =>
      error instanceof RuleError
        ? showError(error)
        : showSnackbar({message: t('failed'), isError: true}),
  });

  function handleToggle(toggledKind, isIncluded) {
    setKinds(
      EXPORT_KINDS.filter(kind =>
        kind === toggledKind ? isIncluded : kinds.includes(kind),
      ),
    );
  }

  return (
    <Screen title={t('title')}>
      <ScreenBody>
        <ExportRangePicker
          selection={{...selection, range}}
          allTimeRange={allTimeRange}
          onChange={setSelection}
        />
        <ExportTotalsCard range={range} />
        <SectionHeader title={t('files')} caption={t('filesCaption')} />
        <RowCard>
          {EXPORT_KINDS.map(kind => (
            <SwitchRow
              key={kind}
              title={t(`kinds.${kind}.title`)}
              subtitle={t(`kinds.${kind}.subtitle`)}
              value={kinds.includes(kind)}
              onChange={isIncluded => handleToggle(kind, isIncluded)}
            />
          ))}
        </RowCard>
        <RowCard>
          <ChoiceRow
            title={t('numberFormat.title')}
            options={Object.entries(NUMBER_FORMATS).map(([key, value]) => ({
              value,
              label: t(`numberFormat.${key}`),
              subtitle: t(`numberFormat.${key}Hint`),
            }))}
            value={decimalSeparator}
            onSelect={setDecimalSeparator}
          />
        </RowCard>
      </ScreenBody>
      <ScreenFooter>
        {progress === null ? (
          <Button
            icon="export-variant"
            label={t('share', {count: kinds.length})}
            disabled={kinds.length === 0}
            onPress={() => startExport({range, kinds, decimalSeparator})}
          />
        ) : (
          <TaskProgress
            label={t('writing')}
            fraction={progress}
            onCancel={cancelExport}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
