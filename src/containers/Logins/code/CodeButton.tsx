import { Pressable } from 'react-native';

import { getCountdown, getTotpCode } from '../../../core/totp/totpCode';
import { t } from '../../../i18n';
import type { Totp } from '../../../models/logins';
import { useUnixTime } from './CodeClock';
import { CodeDigits, spellCode } from './CodeDigits';
import { CountdownRing } from './CountdownRing';
import { useCopyCode } from './useCopyCode';

/** The live code at the end of a list row. A tap copies it. */
export function CodeButton({ totp, title }: { totp: Totp; title: string }) {
  const unixTime = useUnixTime();
  const copyCode = useCopyCode();
  const code = getTotpCode(totp, unixTime);
  const countdown = getCountdown(totp, unixTime);

  return (
    <Pressable
      role="button"
      aria-label={t('logins.code.copyFor', { title, code: spellCode(code) })}
      onPress={() => copyCode(totp)}
      className="min-h-touch flex-row items-center justify-between gap-2.5 pl-1 pr-2 active:opacity-60"
    >
      <CodeDigits
        code={code}
        isExpiring={countdown.isExpiring}
        variant="mono"
      />
      <CountdownRing {...countdown} />
    </Pressable>
  );
}
