import {mdiChevronRight} from '@mdi/js';
import type {ReactNode} from 'react';

import Icon from '@/components/Icon';
import SettingLabel, {type SettingLabelProps} from '@/components/SettingLabel';
import Touchable, {type TouchableProps} from '@/components/Touchable';
import {useLanguage} from '@/hooks/useLanguage';
import {joinClauses} from '@/utils/format';

interface SettingRowProps
  extends SettingLabelProps, Omit<TouchableProps, 'children'> {
  /** A chevron by default. */
  accessory?: ReactNode;
}

export default function SettingRow({
  icon,
  label,
  detail,
  accessory = <Icon path={mdiChevronRight} color="content-muted" />,
  ...props
}: SettingRowProps) {
  const language = useLanguage();

  return (
    <Touchable
      aria-label={joinClauses([label, detail], language)}
      className="min-h-14 flex-row items-center gap-3 px-5 py-3"
      {...props}>
      <SettingLabel icon={icon} label={label} detail={detail} />
      {accessory}
    </Touchable>
  );
}
