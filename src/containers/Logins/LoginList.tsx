import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { View } from 'react-native';

import { GroupItem } from '../../components/Group';
import { ListCell } from '../../components/ListCell';
import { SectionLabel } from '../../components/SectionLabel';
import { hasCode, type LoginListItem } from '../../core/logins/loginList';
import { t } from '../../i18n';
import { CodeClock } from './code/CodeClock';
import { LoginRow } from './LoginRow';

interface LoginListProps {
  items: LoginListItem[];
  /** The heading of the section after the pinned one. */
  unpinnedTitle: string;
}

/** Rows with a code have a recycling pool of their own. */
function getItemType(item: LoginListItem): string {
  return item.type === 'row' && hasCode(item.record) ? 'codeRow' : item.type;
}

export function LoginList({ items, unpinnedTitle }: LoginListProps) {
  const navigation = useNavigation();
  const openRecord = useCallback(
    (recordId: string) => navigation.navigate('LoginDetail', { recordId }),
    [navigation],
  );

  function renderItem({ item, index }: { item: LoginListItem; index: number }) {
    return item.type === 'header' ? (
      <View className={index === 0 ? 'pt-0' : 'pt-4'}>
        <SectionLabel>
          {item.key === 'pinned' ? t('record.pinned') : unpinnedTitle}
        </SectionLabel>
      </View>
    ) : (
      <GroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <LoginRow record={item.record} onOpen={openRecord} />
      </GroupItem>
    );
  }

  return (
    <CodeClock>
      <FlashList
        data={items}
        keyExtractor={item => item.key}
        getItemType={getItemType}
        renderItem={renderItem}
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      />
    </CodeClock>
  );
}
