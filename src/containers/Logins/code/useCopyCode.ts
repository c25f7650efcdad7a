import { getTotpCode } from '../../../core/totp/totpCode';
import { useCopy } from '../../../hooks/useCopy';
import { useServices } from '../../../hooks/useServices';
import type { Totp } from '../../../models/logins';
import { getUnixTime } from './CodeClock';

/** Reads the clock at the tap, so that a late tick never copies an old code. */
export function useCopyCode(): (totp: Totp) => void {
  const { clock } = useServices();
  const copy = useCopy();
  return totp => copy(getTotpCode(totp, getUnixTime(clock)));
}
