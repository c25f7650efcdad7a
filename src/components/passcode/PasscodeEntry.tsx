import clsx from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCompact } from '../../hooks/useIsCompact';
import { useTheme } from '../../hooks/useTheme';
import { t } from '../../i18n';
import { Text, type TextProps } from '../Text';
import { Keypad, type AccessoryKey } from './Keypad';
import { PasscodeDots } from './PasscodeDots';
import type { PasscodeInput } from './usePasscodeInput';

/** The keypad never scrolls, so the text above it has limited room to grow. */
function PromptText(props: TextProps) {
  return (
    <Text maxFontSizeMultiplier={1.4} className="text-center" {...props} />
  );
}

function formatCountdown(seconds: number): string {
  const paddedSeconds = String(seconds % 60).padStart(2, '0');
  return `${Math.floor(seconds / 60)}:${paddedSeconds}`;
}

function Countdown({ seconds }: { seconds: number }) {
  return (
    <View className="gap-1">
      <PromptText role="heading" variant="heading" aria-live="polite">
        {t('passcode.lockoutTitle')}
      </PromptText>
      <PromptText variant="secondary" color="textSecondary">
        {t('passcode.lockoutBody')}
      </PromptText>
      <PromptText
        role="timer"
        variant="display"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {formatCountdown(seconds)}
      </PromptText>
    </View>
  );
}

interface PromptProps {
  input: PasscodeInput;
  title: string;
  body?: string;
  /** Shown under the dots while there is no error. */
  hint?: string;
  /** Something other than the typed passcode is being checked. */
  isBusy?: boolean;
}

function Prompt({ input, title, body, hint, isBusy }: PromptProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const { digitCount, errorMessage, isSubmitting } = input;
  return (
    <View className={clsx('items-center', isCompact ? 'gap-3' : 'gap-6')}>
      <View className="gap-1.5">
        <PromptText role="heading" variant="heading">
          {title}
        </PromptText>
        {!!body && (
          <PromptText variant="secondary" color="textSecondary">
            {body}
          </PromptText>
        )}
      </View>
      <PasscodeDots digitCount={digitCount} hasError={errorMessage !== null} />
      <View className="min-h-10">
        {isSubmitting || isBusy ? (
          <ActivityIndicator
            accessible
            role="progressbar"
            aria-label={t('passcode.checking')}
            color={colors.textSecondary}
          />
        ) : (
          <PromptText
            variant="secondaryStrong"
            color={errorMessage ? 'danger' : 'textSecondary'}
          >
            {errorMessage ?? hint}
          </PromptText>
        )}
      </View>
    </View>
  );
}

interface PasscodeEntryProps extends PromptProps {
  /** Shown above the title. */
  illustration?: ReactNode;
  /** Above 0, a countdown replaces the prompt and the keypad is disabled. */
  lockoutSeconds?: number;
  accessoryKey?: AccessoryKey;
  /** Shown between the prompt and the keypad. */
  children?: ReactNode;
}

/** A prompt above a keypad. It fills a Screen below the header. */
export function PasscodeEntry({
  illustration,
  lockoutSeconds = 0,
  accessoryKey,
  children,
  ...promptProps
}: PasscodeEntryProps) {
  const { input, isBusy = false } = promptProps;
  const { bottom } = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const isLockedOut = lockoutSeconds > 0;

  // The error that started a countdown must not reappear when it ends.
  useEffect(() => {
    if (isLockedOut && input.errorMessage !== null) {
      input.reset();
    }
  }, [isLockedOut, input]);

  return (
    <View className="flex-1" style={{ paddingBottom: bottom }}>
      <ScrollView
        className="flex-1"
        alwaysBounceVertical={false}
        contentContainerClassName="grow items-center justify-center gap-5 px-4"
      >
        {illustration}
        <View className="min-h-32 max-w-full">
          {isLockedOut ? (
            <Countdown seconds={lockoutSeconds} />
          ) : (
            <Prompt {...promptProps} />
          )}
        </View>
      </ScrollView>
      {children}
      <View
        className={clsx(
          isCompact ? 'pb-3 pt-1' : 'pb-8 pt-2',
          isLockedOut ? 'opacity-40' : 'opacity-100',
        )}
      >
        <Keypad
          isDisabled={isLockedOut || isBusy || input.isSubmitting}
          accessoryKey={accessoryKey}
          onDigit={input.appendDigit}
          onDelete={input.deleteDigit}
        />
      </View>
    </View>
  );
}
