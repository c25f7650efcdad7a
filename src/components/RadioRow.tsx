import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface RadioRowProps extends Omit<RowProps, 'trailing' | 'role'> {
  isSelected: boolean;
}

export function RadioRow({ isSelected, ...props }: RadioRowProps) {
  return (
    <Row
      {...props}
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'text' : 'textSecondary'}
          size={24}
        />
      }
    />
  );
}
