import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AddRow } from '../../components/AddRow';
import { CustomFieldsEditor } from '../../components/form/CustomFieldsEditor';
import { GroupItem } from '../../components/Group';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { SPRING } from '../../styles/motion';
import { ChecklistRow } from './ChecklistRow';
import type { useChecklist } from './useChecklist';

/** Until a handle is held, scrolling must win over the drag gesture. */
const ACTIVATION_DISTANCE = { resting: 24, dragging: 1 };

interface ChecklistBodyProps {
  checklist: ReturnType<typeof useChecklist>;
  hasFooter: boolean;
  /** Scrolls with the items, above them. */
  children: ReactNode;
}

export function ChecklistBody({
  checklist: { items, activeItem, addItem, runItemAction },
  hasFooter,
  children,
}: ChecklistBodyProps) {
  const { haptics } = useServices();
  const [isDragging, setIsDragging] = useState(false);
  const { bottom } = useSafeAreaInsets();
  const keyboardOverlap = useKeyboardState(state =>
    state.isVisible ? Math.max(state.height - (hasFooter ? bottom : 0), 0) : 0,
  );

  return (
    <DraggableFlatList
      data={items}
      keyExtractor={item => item.id}
      initialNumToRender={16}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      activationDistance={
        ACTIVATION_DISTANCE[isDragging ? 'dragging' : 'resting']
      }
      animationConfig={SPRING}
      onDragBegin={() => {
        setIsDragging(true);
        haptics.trigger('impact');
      }}
      onDragEnd={({ from, to }) => {
        setIsDragging(false);
        const item = items[from];
        if (item && from !== to) {
          runItemAction(item.id, { type: 'move', offset: to - from });
        }
      }}
      // The list ends above the keyboard, so the focused row stays in view.
      containerStyle={{ flex: 1, marginBottom: keyboardOverlap }}
      style={{ height: '100%' }}
      contentContainerStyle={{ paddingBottom: hasFooter ? 0 : bottom }}
      ListHeaderComponent={
        <View className="gap-4 px-4 pb-4 pt-1">{children}</View>
      }
      renderItem={({ item, drag, isActive }) => (
        <ChecklistRow
          item={item}
          isActive={item.id === activeItem.id}
          needsFocus={item.id === activeItem.id && activeItem.needsFocus}
          isDragged={isActive}
          onDragStart={drag}
          onAction={runItemAction}
        />
      )}
      ListFooterComponent={
        <View className="gap-4 px-4 pb-4">
          <GroupItem isFirst={items.length === 0} isLast>
            <AddRow title={t('notes.addItem')} onPress={addItem} />
          </GroupItem>
          <CustomFieldsEditor />
        </View>
      }
    />
  );
}
