import {mdiArrowLeft} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import IconButton from './IconButton';

export default function BackButton({isFloating}: {isFloating?: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      label={t('common.back')}
      icon={mdiArrowLeft}
      isFloating={isFloating}
      onPress={navigation.goBack}
    />
  );
}
