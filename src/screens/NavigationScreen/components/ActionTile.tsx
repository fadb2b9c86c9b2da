import {useAtomValue} from 'jotai';

import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable, {type TouchableProps} from '@/components/Touchable';
import type {ColorToken} from '@/constant/theme';
import {cn} from '@/utils/cn';

import {isHighContrastAtom} from '../atoms';

interface ActionTileProps extends Pick<TouchableProps, 'onPress' | 'disabled'> {
  label: string;
  icon: string;
  color?: ColorToken;
  isIconOnly?: boolean;
}

export default function ActionTile({
  label,
  icon,
  color,
  isIconOnly = false,
  ...props
}: ActionTileProps) {
  const isHighContrast = useAtomValue(isHighContrastAtom);

  return (
    <Touchable
      aria-label={label}
      className={cn(
        'min-w-14 shrink grow items-center rounded-control bg-surface-muted px-1 py-1.5',
        isHighContrast &&
          'min-h-[72px] min-w-[72px] rounded-card border-2 border-outline',
      )}
      {...props}>
      <Icon
        path={icon}
        size={isHighContrast || isIconOnly ? 28 : 22}
        color={color}
      />
      {isIconOnly ? null : (
        <Text
          variant={isHighContrast ? 'label' : 'badge'}
          color={color}
          className="text-center">
          {label}
        </Text>
      )}
    </Touchable>
  );
}
