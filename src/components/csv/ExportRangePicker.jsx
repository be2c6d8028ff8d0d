import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getPresetRange} from '../../domain/dateRange';
import {useCurrentDate} from '../../hooks/useCurrentDate';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import CustomRangeSheet from '../reports/CustomRangeSheet';

const PRESETS = ['thisYear', 'lastYear'];

/** @param {{selection: {preset: string|null, range: object}}} props `preset` is null for a custom range. */
export default function ExportRangePicker({selection, onChange}) {
  const {t} = useTranslation('csv', {keyPrefix: 'export.ranges'});
  const today = useCurrentDate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ChipRow>
        {PRESETS.map(preset => (
          <Chip
            key={preset}
            label={t(preset)}
            isSelected={preset === selection.preset}
            onPress={() =>
              onChange({preset, range: getPresetRange(preset, today)})
            }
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
