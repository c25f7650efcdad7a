import { useSheetAction } from '../hooks/useSheetAction';
import { Group } from './Group';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Tile } from './Tile';

export interface SheetAction {
  title: string;
  subtitle?: string;
  icon: IconName;
  /** Draws the icon on a tile, as the add menus do. */
  palette?: number;
  isDestructive?: boolean;
  /** Called after the sheet's `onClose`. */
  onPress(): void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose(): void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  const closeWith = useSheetAction(onClose);
  return (
    <Sheet title={title} onClose={onClose}>
      <Group>
        {actions.map(({ icon, palette, isDestructive, onPress, ...text }) => (
          <Row
            key={text.title}
            {...text}
            {...(palette === undefined
              ? { icon, trailing: null }
              : { leading: <Tile palette={palette} icon={icon} /> })}
            color={isDestructive ? 'danger' : 'text'}
            onPress={() => closeWith(onPress)}
          />
        ))}
      </Group>
    </Sheet>
  );
}
