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
}

export default function ActionTile({
  label,
  icon,
  color,
  ...props
}: ActionTileProps) {
  const isHighContrast = useAtomValue(isHighContrastAtom);

  return (
    <Touchable
      className={cn(
        'min-w-[72px] shrink grow items-center rounded-control bg-surface-muted px-1 py-1.5',
        isHighContrast && 'min-h-[72px] rounded-card border-2 border-outline',
      )}
      {...props}>
      <Icon path={icon} size={isHighContrast ? 28 : 22} color={color} />
      <Text
        variant={isHighContrast ? 'label' : 'badge'}
        color={color}
        className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
