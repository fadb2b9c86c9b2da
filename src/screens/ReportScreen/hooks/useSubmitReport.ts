import {useSetAtom} from 'jotai';
import type {FieldErrors} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {removeDraftsAtom, saveReportAtom} from '@/atoms/reports';
import {useServices} from '@/hooks/useServices';
import {useToast} from '@/hooks/useToast';
import type {UserReport} from '@/models/report';
import {
  type ReportFormValues,
  reportFormValuesSchema,
} from '@/models/reportDraft';
import {applyReport} from '@/models/reportOverlay';
import type {ReportFields} from '@/models/reportValidation';
import {useStackNavigation} from '@/navigation/useStackNavigation';

import type {FormSource} from '../formSource';
import type {ReportForm} from './useReportForm';

const FIELD_NAMES = reportFormValuesSchema.keyof().options;

/** Returns the Save action. `onSaved` runs before the form is left. */
export function useSubmitReport(
  form: ReportForm,
  {identity}: FormSource,
  onSaved: () => void,
): () => void {
  const {t} = useTranslation();
  const {screenReader} = useServices();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const saveReport = useSetAtom(saveReportAtom);
  const removeDrafts = useSetAtom(removeDraftsAtom);

  function showFacilityDetail(report: UserReport) {
    const {routes, index} = navigation.getState();
    if (routes[index - 1]?.name === 'FacilityDetail') {
      navigation.goBack();
    } else {
      navigation.replace('FacilityDetail', {facility: applyReport(report)});
    }
  }

  function handleValid(fields: ReportFields) {
    const report: UserReport = {
      ...identity,
      ...fields,
      state: 'saved',
      updatedAt: new Date().toISOString(),
    };
    // The screen is no longer focused on the second press of a double tap.
    if (navigation.isFocused() && saveReport(report)) {
      removeDrafts([report.id]);
      Keyboard.dismiss();
      showToast(t('report.savedNotice'));
      onSaved();
      showFacilityDetail(report);
    }
  }

  function handleInvalid(errors: FieldErrors<ReportFormValues>) {
    const name = FIELD_NAMES.find(fieldName => errors[fieldName]);
    if (name) {
      form.setFocus(name);
      screenReader.announce(
        t('report.error.announcement', {
          field: t(`report.field.${name}`),
          message: errors[name]?.message ?? '',
        }),
      );
    }
  }

  return form.handleSubmit(handleValid, handleInvalid);
}
