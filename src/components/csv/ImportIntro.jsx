import {useTranslation} from 'react-i18next';
import EmptyState from '../common/EmptyState';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import RowCard from '../common/RowCard';
import ScreenBody from '../common/ScreenBody';
import SectionHeader from '../common/SectionHeader';

const SOURCE_ICONS = {shop: 'storefront-outline', sheet: 'table-large'};

export default function ImportIntro() {
  const {t} = useTranslation('csv', {keyPrefix: 'import.intro'});
  return (
    <ScreenBody>
      <EmptyState isInline title={t('title')} message={t('message')} />
      <SectionHeader title={t('sources')} />
      <RowCard>
        {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
          <ListRow
            key={source}
            left={<IconTile icon={icon} />}
            title={t(`${source}Title`)}
            subtitle={t(`${source}Message`)}
          />
        ))}
      </RowCard>
    </ScreenBody>
  );
}
