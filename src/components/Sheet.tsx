import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../hooks/useBackButton';
import { useIsMountedRef } from '../hooks/useIsMountedRef';
import { t } from '../i18n';
import { useHiddenScreen } from './SheetHost';
import { Text } from './Text';

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('actions.close')}
      accessibilityHint=""
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return (
    <View
      style={style}
      className="rounded-t-sheet border-t border-border bg-background"
    />
  );
}

function Handle() {
  return (
    <View className="items-center py-2">
      <View className="h-1 w-9 rounded-full bg-textSecondary/60" />
    </View>
  );
}

interface SheetProps {
  title: string;
  /** The user dismissed the sheet. The owner must now unmount it. */
  onClose(): void;
  children: ReactNode;
}

/**
 * A bottom sheet that is open for as long as it is mounted. Its children render
 * in a portal, outside the screen's route and form contexts.
 */
export function Sheet({ title, onClose, children }: SheetProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useIsMountedRef();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);
  useBackButton(onClose);
  useHiddenScreen();

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + 8}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // This also fires after an unmount, when another sheet may be open.
      onDismiss={() => isMountedRef.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          className="gap-3 px-4 pt-2"
          style={{ paddingBottom: Math.max(insets.bottom, 8) + 8 }}
        >
          <Text role="heading" variant="heading" numberOfLines={3}>
            {title}
          </Text>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
