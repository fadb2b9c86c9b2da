import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';

import {useCity} from '@/hooks/useCity';
import type {ReportFormValues} from '@/models/reportDraft';
import {
  createReportFormSchema,
  type ReportFields,
} from '@/models/reportValidation';

import type {FormSource} from '../formSource';

export type ReportForm = UseFormReturn<ReportFormValues, unknown, ReportFields>;

export function useReportForm({
  baseValues,
  draftValues,
}: FormSource): ReportForm {
  const city = useCity().data;
  const resolver = useMemo(
    () => zodResolver(createReportFormSchema(city)),
    [city],
  );

  return useForm({
    defaultValues: draftValues ?? baseValues,
    resolver,
    // It would follow the order of mounting; `useSubmitReport` follows the screen's.
    shouldFocusError: false,
  });
}
