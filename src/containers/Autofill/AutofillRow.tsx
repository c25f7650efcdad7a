import { useNavigation } from '@react-navigation/native';

import { Row } from '../../components/Row';
import { t } from '../../i18n';
import { useAutofillStatus } from './useAutofillStatus';

export function AutofillRow() {
  const navigation = useNavigation();
  const status = useAutofillStatus();
  return (
    <Row
      icon="form-textbox-password"
      title={t('autofill.title')}
      value={t(`autofill.${status}.value`)}
      onPress={() => navigation.navigate('Autofill')}
    />
  );
}
