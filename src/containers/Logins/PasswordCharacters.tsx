import { Text } from '../../components/Text';
import type { ColorToken } from '../../styles/colors';
import type { TextVariant } from '../../styles/typography';

/** Runs of digits, of letters with their accents, and of everything else. */
const RUNS = /\p{N}+|[\p{L}\p{M}]+|[^\p{N}\p{L}]+/gu;

function getRunColor(run: string): ColorToken {
  if (/^\p{N}/u.test(run)) {
    return 'passwordDigit';
  }
  return /^\p{L}/u.test(run) ? 'text' : 'danger';
}

interface PasswordCharactersProps {
  password: string;
  variant: TextVariant;
}

/** Colours a password's digits and symbols. */
export function PasswordCharacters({
  password,
  variant,
}: PasswordCharactersProps) {
  return password.match(RUNS)?.map((run, index) => (
    <Text key={index} variant={variant} color={getRunColor(run)}>
      {run}
    </Text>
  ));
}
