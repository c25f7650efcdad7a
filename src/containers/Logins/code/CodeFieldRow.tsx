import { Pressable, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import {
  getCountdown,
  getNextTotpCode,
  getTotpCode,
} from '../../../core/totp/totpCode';
import { t } from '../../../i18n';
import type { Totp } from '../../../models/logins';
import { CodeClock, useUnixTime } from './CodeClock';
import { CodeDigits, spellCode, splitCode } from './CodeDigits';
import { CountdownRing } from './CountdownRing';
import { useCopyCode } from './useCopyCode';

function LiveCode({ totp }: { totp: Totp }) {
  const unixTime = useUnixTime();
  const copyCode = useCopyCode();
  const code = getTotpCode(totp, unixTime);
  const countdown = getCountdown(totp, unixTime);
  const label = t('logins.code.label');

  return (
    <View className="flex-row items-center gap-1.5 pr-1.5">
      <Pressable
        role="button"
        aria-label={`${label}, ${spellCode(code)}`}
        onPress={() => copyCode(totp)}
        className="flex-1 py-2.5 pl-4 active:opacity-60"
      >
        <Text variant="caption" color="textSecondary">
          {countdown.isExpiring
            ? t('logins.code.next', {
                code: splitCode(getNextTotpCode(totp, unixTime)).join(' '),
              })
            : label}
        </Text>
        <CodeDigits
          code={code}
          isExpiring={countdown.isExpiring}
          variant="monoTitle"
        />
      </Pressable>
      <CountdownRing {...countdown} />
      <IconButton
        variant="subtle"
        icon="content-copy"
        label={t('field.copy', { label })}
        onPress={() => copyCode(totp)}
      />
    </View>
  );
}

/** The live code as a row of a Group. Its last seconds also show the next one. */
export function CodeFieldRow({ totp }: { totp: Totp }) {
  return (
    <CodeClock>
      <LiveCode totp={totp} />
    </CodeClock>
  );
}
