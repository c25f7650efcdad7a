import { View } from 'react-native';

import {
  DetailScreen,
  MissingRecordScreen,
} from '../../components/record/DetailScreen';
import { Text } from '../../components/Text';
import {
  formatWebsite,
  getLoginSummary,
} from '../../core/logins/getLoginSummary';
import { useRecord } from '../../hooks/useRecord';
import { t } from '../../i18n';
import { LOGIN_RECORD_TYPES } from '../../models/logins';
import type { VaultScreenProps } from '../../routes/vaultStack';
import { ApiCredentialFields, LoginFields } from './DetailFields';
import { LoginTile } from './LoginTile';

export function LoginDetailScreen({
  route,
  navigation,
}: VaultScreenProps<'LoginDetail'>) {
  const { recordId } = route.params;
  const record = useRecord(LOGIN_RECORD_TYPES, recordId);
  if (!record) {
    return <MissingRecordScreen />;
  }

  const isLogin = record.type === 'login';
  const { title, subtitle } = getLoginSummary(record);
  const caption = (isLogin && formatWebsite(record.website)) || subtitle;
  const editAction = {
    icon: 'pencil-outline',
    label: t('actions.edit'),
    onPress: () =>
      navigation.navigate(isLogin ? 'LoginEditor' : 'ApiCredentialEditor', {
        recordId,
      }),
  } as const;

  return (
    <DetailScreen record={record} name={title} notes={record.notes}>
      <View className="items-center gap-3">
        <LoginTile record={record} size="large" />
        <View className="max-w-full">
          <Text
            role="heading"
            variant="heading"
            numberOfLines={3}
            className="text-center"
          >
            {title}
          </Text>
          {!!caption && caption !== title && (
            <Text
              variant="secondary"
              color="textSecondary"
              numberOfLines={2}
              className="text-center"
            >
              {caption}
            </Text>
          )}
        </View>
      </View>
      {isLogin ? (
        <LoginFields login={record} editAction={editAction} />
      ) : (
        <ApiCredentialFields credential={record} editAction={editAction} />
      )}
    </DetailScreen>
  );
}
