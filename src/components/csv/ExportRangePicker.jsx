import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getPresetRange} from '../../domain/dateRange';
import {useCurrentDate} from '../../hooks/useCurrentDate';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import CustomRangeSheet from '../reports/CustomRangeSheet';

/**
 * @param {{selection: {preset: string|null, range: object}, allTimeRange?: object}} props `preset`
 *   is null for a custom range. `allTimeRange` is missing while it loads.
 */
export default function ExportRangePicker({selection, allTimeRange, onChange}) {
  const {t} = useTranslation('csv', {keyPrefix: 'export.ranges'});
  const today = useCurrentDate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rangesByPreset = {
    thisYear: getPresetRange('thisYear', today),
    lastYear: getPresetRange('lastYear', today),
    allTime: allTimeRange,
  };
  return (
    <>
      <ChipRow>
        {Object.entries(rangesByPreset).map(([preset, range]) => (
          <Chip
            key={preset}
            label={t(preset)}
            isSelected={preset === selection.preset}
            disabled={!range}
            onPress={() => onChange({preset, range})}
          />
        ))}
        <Chip
          label={t('custom')}
          isSelected={selection.preset === null}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      {isSheetOpen && (
        <CustomRangeSheet
          range={selection.range}
          onSelect={range => onChange({preset: null, range})}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
