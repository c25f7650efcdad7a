import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Footer } from '../../components/Footer';
import { Icon, type IconName } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsCompact } from '../../hooks/useIsCompact';

export interface StepScreenProps {
  headerTitle: string;
  /** Centres the step, under this icon. */
  icon?: IconName;
  title: string;
  body?: string;
  footer: ReactNode;
  onLeave(): void;
  children: ReactNode;
}

/** The layout of every step: an explanation, its content and its buttons. */
export function StepScreen({
  headerTitle,
  icon,
  title,
  body,
  footer,
  onLeave,
  children,
}: StepScreenProps) {
  const isCompact = useIsCompact();
  const alignment = icon && 'text-center';
  useBackButton(onLeave);

  return (
    <Screen>
      <ScreenHeader title={headerTitle} onLeave={onLeave} />
      <ScrollContent hasFooter>
        <View
          className={clsx(
            'grow gap-4',
            icon && 'justify-center',
            icon && !isCompact && 'pb-12',
          )}
        >
          <View className={clsx('gap-2 px-1', !isCompact && 'py-2')}>
            {icon && (
              <View
                className={clsx(
                  'items-center justify-center self-center rounded-full bg-accentBackground',
                  isCompact ? 'size-14' : 'mb-2 size-20',
                )}
              >
                <Icon
                  name={icon}
                  size={isCompact ? 28 : 36}
                  color="accentText"
                />
              </View>
            )}
            <Text role="heading" variant="heading" className={alignment}>
              {title}
            </Text>
            {!!body && (
              <Text
                variant={isCompact ? 'secondary' : 'body'}
                color="textSecondary"
                className={alignment}
              >
                {body}
              </Text>
            )}
          </View>
          {children}
        </View>
      </ScrollContent>
      <Footer>{footer}</Footer>
    </Screen>
  );
}
