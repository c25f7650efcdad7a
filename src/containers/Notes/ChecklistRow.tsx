import clsx from 'clsx';
import { memo, useEffect, useRef } from 'react';
import { Pressable, View, type TextInput } from 'react-native';

import { Input } from '../../components/form/Input';
import { GroupItem } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { t } from '../../i18n';
import type { ChecklistItem } from '../../models/note';
import type { ItemAction } from './useChecklist';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: t('notes.moveUp') },
  { name: 'moveDown', label: t('notes.moveDown') },
];

interface ChecklistRowProps {
  item: ChecklistItem;
  /** The row that was edited last keeps its Remove button. */
  isActive: boolean;
  /** True until the row has taken the keyboard focus. */
  needsFocus: boolean;
  isDragged: boolean;
  onDragStart(): void;
  onAction(itemId: string, action: ItemAction): void;
}

export const ChecklistRow = memo(function ChecklistRow({
  item: { id, text, checked, order },
  isActive,
  needsFocus,
  isDragged,
  onDragStart,
  onAction,
}: ChecklistRowProps) {
  const inputRef = useRef<TextInput>(null);
  const name = text || t('notes.emptyItem');

  useEffect(() => {
    if (needsFocus) {
      inputRef.current?.focus();
    }
  }, [needsFocus]);

  return (
    <View
      className={clsx('mx-4', isDragged && 'rounded-group')}
      style={isDragged && { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)' }}
    >
      <GroupItem isFirst={order === 0 || isDragged} isLast={isDragged}>
        <View className="flex-row items-start px-1.5 py-1">
          <Pressable
            role="checkbox"
            aria-label={name}
            aria-checked={checked}
            onPress={() => onAction(id, { type: 'toggle' })}
            className="size-touch items-center justify-center active:opacity-60"
          >
            <Icon
              name={checked ? 'check-circle' : 'circle-outline'}
              color={checked ? 'accentText' : 'textSecondary'}
              size={24}
            />
          </Pressable>
          <Input
            ref={inputRef}
            multiline
            scrollEnabled={false}
            aria-label={t('notes.item', { number: order + 1 })}
            color={checked ? 'textSecondary' : 'text'}
            value={text}
            onChangeText={edited =>
              onAction(id, { type: 'edit', text: edited })
            }
            onFocus={() => onAction(id, { type: 'focus' })}
            onKeyPress={event => {
              if (event.nativeEvent.key === 'Backspace' && text === '') {
                event.preventDefault();
                onAction(id, { type: 'removeAndFocusPrevious' });
              }
            }}
            style={{
              flex: 1,
              paddingVertical: 10,
              textDecorationLine: checked ? 'line-through' : 'none',
            }}
          />
          {isActive && (
            <IconButton
              variant="subtle"
              icon="close"
              label={t('notes.removeItem', { name })}
              onPress={() => onAction(id, { type: 'remove' })}
            />
          )}
          <Pressable
            role="button"
            aria-label={t('notes.reorder', { name })}
            accessibilityActions={MOVE_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              onAction(id, {
                type: 'move',
                offset: nativeEvent.actionName === 'moveUp' ? -1 : 1,
              })
            }
            onPressIn={onDragStart}
            className="size-touch items-center justify-center"
          >
            <Icon name="drag-horizontal-variant" color="textSecondary" />
          </Pressable>
        </View>
      </GroupItem>
    </View>
  );
});
