import {
  FACILITY_CATEGORIES,
  FACILITY_STATUSES,
  type FacilityStatus,
} from '@evenway/contract';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Icon from '@/components/Icon';
import RadioGrid from '@/components/RadioGrid';
import SymbolDisc from '@/components/SymbolDisc';
import {STATUS_INDICATORS} from '@/constant/indicators';
import {FACILITY_SYMBOLS} from '@/constant/symbols';
import {TONES} from '@/constant/tones';
import type {ReportFormValues} from '@/models/reportDraft';
import {MAX_TEXT_LENGTHS} from '@/models/reportValidation';

import FormField from '../components/FormField';
import TextField from '../components/TextField';

function CategoryField() {
  const {t} = useTranslation();
  const {field, fieldState} = useController<ReportFormValues, 'category'>({
    name: 'category',
  });
  const label = t('report.field.category');

  return (
    <FormField ref={field.ref} label={label} error={fieldState.error?.message}>
      <RadioGrid
        label={label}
        options={FACILITY_CATEGORIES.map(category => ({
          value: category,
          label: t(`common.category.${category}`),
          icon: <SymbolDisc symbol={FACILITY_SYMBOLS[category]} size={28} />,
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </FormField>
  );
}

function StatusIcon({status}: {status: FacilityStatus}) {
  const {icon, tone} = STATUS_INDICATORS[status];

  return <Icon path={icon} color={TONES[tone].color} />;
}

function StatusField() {
  const {t} = useTranslation();
  const {field} = useController<ReportFormValues, 'status'>({name: 'status'});
  const label = t('report.field.status');

  return (
    <FormField label={label} hint={t('report.statusHint')}>
      <RadioGrid
        label={label}
        options={FACILITY_STATUSES.map(status => ({
          value: status,
          label: t(
            status === 'unknown' ? 'report.notSure' : `common.status.${status}`,
          ),
          icon: <StatusIcon status={status} />,
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </FormField>
  );
}

/** Most problems are closures, so a problem report starts with the status. */
export default function FacilitySection({isProblem}: {isProblem: boolean}) {
  return (
    <View className="gap-5 px-5 pb-5 pt-2">
      {isProblem ? <StatusField /> : null}
      <CategoryField />
      <TextField name="name" maxCharacters={MAX_TEXT_LENGTHS.name} />
      {isProblem ? null : <StatusField />}
    </View>
  );
}
