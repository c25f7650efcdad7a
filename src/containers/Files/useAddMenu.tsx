import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import type { ImportSource } from '../../core/import/types';
import { useToast } from '../../hooks/useToast';
import { useVaultDispatch, useVaultStore } from '../../hooks/useVaultStore';
import { t } from '../../i18n';
import { importFiles } from '../../reducers/importThunks';
import { getPaletteIndex } from '../../styles/palettes';
import { PhotoCaptureModal } from './PhotoCaptureModal';
import { usePickSources } from './usePickSources';

const PAGE_ASPECT_RATIO = 3 / 4;

interface AddMenuOptions {
  title: string;
  directoryId: string | null;
  /** Listed before the file actions. */
  actions?: SheetAction[];
}

/** The menu that adds to a directory. The caller renders `addMenu`. */
export function useAddMenu({
  title,
  directoryId,
  actions = [],
}: AddMenuOptions) {
  const navigation = useNavigation();
  const dispatch = useVaultDispatch();
  const store = useVaultStore();
  const { showToast } = useToast();
  const [overlay, setOverlay] = useState<'menu' | 'camera' | null>(null);
  const closeOverlay = () => setOverlay(null);

  async function importSources(sources: ImportSource[]) {
    const count = await dispatch(importFiles(sources, directoryId));
    // The toast would cover the list of failures.
    if (count > 0 && store.getState().imports.failures.length === 0) {
      showToast(t('imports.added', { count }));
    }
  }
  const openPicker = usePickSources(importSources);

  const fileActions: SheetAction[] = [
    {
      title: t('files.importFiles'),
      subtitle: t('files.importFilesHint'),
      icon: 'file-import-outline',
      palette: getPaletteIndex('cobalt'),
      onPress: () => openPicker('pickFiles'),
    },
    {
      title: t('files.importPhotos'),
      icon: 'image-outline',
      palette: getPaletteIndex('mint'),
      onPress: () => openPicker('pickPhotos'),
    },
    {
      title: t('files.scan'),
      icon: 'line-scan',
      palette: getPaletteIndex('violet'),
      onPress: () => setOverlay('camera'),
    },
    {
      title: t('files.newDirectory'),
      icon: 'folder-plus-outline',
      palette: getPaletteIndex('amber'),
      onPress: () =>
        navigation.navigate('DirectoryEditor', { parentId: directoryId }),
    },
  ];

  return {
    openAddMenu: () => setOverlay('menu'),
    addMenu: (
      <>
        {overlay === 'menu' && (
          <ActionSheet
            title={title}
            actions={[...actions, ...fileActions]}
            onClose={closeOverlay}
          />
        )}
        {overlay === 'camera' && (
          <PhotoCaptureModal
            title={t('files.scan')}
            guideAspectRatio={PAGE_ASPECT_RATIO}
            onCapture={photo => importSources([photo])}
            onOpenMenu={() => setOverlay('menu')}
            onClose={closeOverlay}
          />
        )}
      </>
    ),
  };
}
