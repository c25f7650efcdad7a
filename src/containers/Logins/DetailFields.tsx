import { Group } from '../../components/Group';
import type { IconName } from '../../components/Icon';
import { FieldRow } from '../../components/record/FieldRow';
import { RoundActions, type RoundAction } from '../../components/RoundActions';
import { Text } from '../../components/Text';
import { useCopy } from '../../hooks/useCopy';
import { t } from '../../i18n';
import type { ApiCredential, Login } from '../../models/logins';
import { CodeFieldRow } from './code/CodeFieldRow';
import { useCopyCode } from './code/useCopyCode';
import { PasswordCharacters } from './PasswordCharacters';

function createCopyAction(
  icon: IconName,
  label: string,
  onPress: () => void,
): RoundAction {
  const accessibilityLabel = t('logins.copyAction', {
    label: label.toLowerCase(),
  });
  return { icon, label, accessibilityLabel, onPress };
}

export function LoginFields({
  login: { username, password, totp, website },
  editAction,
}: {
  login: Login;
  editAction: RoundAction;
}) {
  const copy = useCopy();
  const copyCode = useCopyCode();
  const actions = [
    password &&
      createCopyAction('key-outline', t('logins.password'), () =>
        copy(password),
      ),
    !password &&
      totp &&
      createCopyAction('timer-outline', t('logins.code.shortLabel'), () =>
        copyCode(totp),
      ),
    username &&
      createCopyAction('account-outline', t('logins.username'), () =>
        copy(username),
      ),
    editAction,
  ].filter(action => !!action);

  return (
    <>
      <RoundActions actions={actions} />
      <Group>
        {!!username && (
          <FieldRow label={t('logins.username')} value={username} />
        )}
        {!!password && (
          <FieldRow
            isSecret
            label={t('logins.password')}
            value={password}
            display={<PasswordCharacters password={password} variant="mono" />}
          />
        )}
        {totp && <CodeFieldRow totp={totp} />}
        {!!website && <FieldRow label={t('logins.website')} value={website} />}
      </Group>
    </>
  );
}

export function ApiCredentialFields({
  credential: { secret },
  editAction,
}: {
  credential: ApiCredential;
  editAction: RoundAction;
}) {
  const copy = useCopy();
  const label = t('logins.api.secret');
  return (
    <>
      <RoundActions
        actions={[
          createCopyAction('content-copy', label, () => copy(secret)),
          editAction,
        ]}
      />
      <Group>
        <FieldRow
          isSecret
          label={label}
          value={secret}
          display={<Text variant="monoSmall">{secret}</Text>}
        />
      </Group>
    </>
  );
}
