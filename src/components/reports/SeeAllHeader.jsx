import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import SectionHeader from '../common/SectionHeader';

/** A section header whose "See all" link opens `route`. `listName` completes the link's name. */
export default function SeeAllHeader({
  title,
  listName = title,
  caption,
  route,
  params,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <SectionHeader
      title={title}
      caption={caption}
      action={{
        label: t('seeAll'),
        'aria-label': t('seeAllOf', {title: listName}),
        onPress: () => navigation.navigate(route, params),
      }}
    />
  );
}
