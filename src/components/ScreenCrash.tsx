import {mdiAlertCircleOutline} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';

import Button from './Button';
import EmptyState from './EmptyState';
import ScreenFrame from './ScreenFrame';

/** Replaces a screen that threw while rendering. */
export default function ScreenCrash({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(t('common.crash.title'));

  return (
    <ScreenFrame>
      <ScrollView contentContainerClassName="grow justify-center">
        <EmptyState
          icon={mdiAlertCircleOutline}
          title={t('common.crash.title')}
          message={t('common.crash.message')}>
          <Button label={t('common.retry')} onPress={resetErrorBoundary} />
          {navigation.canGoBack() ? (
            <Button
              variant="neutral"
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          ) : null}
        </EmptyState>
      </ScrollView>
    </ScreenFrame>
  );
}
