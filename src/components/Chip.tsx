import {mdiCheck} from '@mdi/js';

import type {MapSymbol} from '@/constant/symbols';
import {FLOATING_SHADOW} from '@/constant/theme';
import {cn} from '@/utils/cn';

import Icon from './Icon';
import SymbolDisc from './SymbolDisc';
import Text from './Text';
import Touchable, {type TouchableProps} from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  role: 'checkbox' | 'radio';
  label: string;
  isSelected: boolean;
  /** Path data, or a category's symbol. A tick replaces it while selected. */
  icon?: string | MapSymbol;
  /** Gives the chip a shadow, for use over the map. */
  isFloating?: boolean;
}

function ChipIcon({
  icon,
  isSelected,
}: Required<Pick<ChipProps, 'icon' | 'isSelected'>>) {
  if (isSelected) {
    return <Icon path={mdiCheck} color="on-brand" />;
  }
  return typeof icon === 'string' ? (
    <Icon path={icon} color="content-muted" />
  ) : (
    <SymbolDisc symbol={icon} size={24} />
  );
}

export default function Chip({
  label,
  isSelected,
  icon,
  isFloating = false,
  className,
  ...props
}: ChipProps) {
  return (
    <Touchable
      aria-checked={isSelected}
      className={cn(
        'flex-row items-center gap-2 rounded-full border bg-surface px-4 py-1',
        icon && 'pl-3',
        isFloating ? 'border-surface' : 'border-divider',
        isSelected && 'border-brand bg-brand',
        className,
      )}
      style={isFloating ? FLOATING_SHADOW : undefined}
      {...props}>
      {icon ? <ChipIcon icon={icon} isSelected={isSelected} /> : null}
      <Text
        variant="label"
        color={isSelected ? 'on-brand' : 'content'}
        className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
