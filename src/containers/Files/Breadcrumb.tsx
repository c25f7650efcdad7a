import { Fragment, useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getAncestors } from '../../core/directories/directoryTree';
import { useVaultSelector } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import type { VaultDirectory } from '../../models/files';
import { selectDirectoryTree } from '../../reducers/directorySelectors';

interface BreadcrumbProps {
  /** Undefined at the root. */
  directory: VaultDirectory | undefined;
  onOpen(directoryId: string | null): void;
}

/** A path too long for the screen scrolls, and starts at its end. */
export function Breadcrumb({ directory, onOpen }: BreadcrumbProps) {
  const tree = useVaultSelector(selectDirectoryTree);
  const scrollRef = useRef<ScrollView>(null);
  const segments = [
    { id: null, name: t('files.root') },
    ...(directory ? [...getAncestors(tree, directory), directory] : []),
  ];

  return (
    <View role="navigation" aria-label={t('files.path')} className="-mt-1">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() =>
          scrollRef.current?.scrollToEnd({ animated: false })
        }
        contentContainerClassName="items-center px-2.5"
      >
        {segments.map(({ id, name }, index) => {
          const isCurrent = index === segments.length - 1;
          return (
            <Fragment key={index}>
              {index > 0 && (
                <Icon name="chevron-right" size={16} color="textSecondary" />
              )}
              <Pressable
                role="link"
                aria-label={name}
                disabled={isCurrent}
                onPress={() => onOpen(id)}
                className="min-h-touch min-w-touch max-w-48 items-center justify-center px-1.5 active:opacity-60"
              >
                <Text
                  variant={isCurrent ? 'secondaryStrong' : 'secondary'}
                  color={isCurrent ? 'text' : 'textSecondary'}
                  numberOfLines={1}
                >
                  {name}
                </Text>
              </Pressable>
            </Fragment>
          );
        })}
      </ScrollView>
    </View>
  );
}
