import {useAtom} from 'jotai';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {wheelchairLimitsAtom} from '@/atoms/settings';
import Section from '@/components/Section';
import Stepper from '@/components/Stepper';
import Text from '@/components/Text';

import {LIMIT_FIELDS} from '../limits';

export default function AdjustSection() {
  const {t} = useTranslation();
  const [limits, setLimits] = useAtom(wheelchairLimitsAtom);

  return (
    <Section title={t('me.limits.adjust')}>
      {LIMIT_FIELDS.map(({name, icon, range}) => (
        <View key={name} className="gap-1 px-5 py-2">
          <Stepper
            icon={icon}
            label={t(`me.limits.${name}.label`)}
            value={limits[name]}
            range={range}
            formatValue={value => t(`me.limits.${name}.value`, {value})}
            onChange={value => setLimits({...limits, [name]: value})}
          />
          <Text variant="caption" color="content-muted">
            {t(`me.limits.${name}.hint`)}
          </Text>
        </View>
      ))}
    </Section>
  );
}
