import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {formatRange} from '../../domain/dateRange';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import Text from '../common/Text';
import CustomRangeSheet from './CustomRangeSheet';

const PRESETS = ['last7Days', 'last30Days', 'last12Months'];

/** `onChange` receives `{preset}` or `{customRange}`. `preset` is undefined for a custom range. */
export default function RangeChips({preset, range, onChange}) {
  const {t} = useTranslation('reports', {keyPrefix: 'ranges'});
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ChipRow isScrollable>
        {PRESETS.map(option => (
          <Chip
            key={option}
            label={t(option)}
            isSelected={option === preset}
            onPress={() => onChange({preset: option})}
          />
        ))}
        <Chip
          label={t('custom')}
          isSelected={!preset}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      {!preset && (
        <Text variant="captionMedium" color="textSecondary">
          {formatRange(range, formatter)}
        </Text>
      )}
      {isSheetOpen && (
        <CustomRangeSheet
          range={range}
          onSelect={customRange => onChange({customRange})}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
