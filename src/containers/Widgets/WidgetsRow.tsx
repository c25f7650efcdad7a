import { useNavigation } from '@react-navigation/native';

import { Row } from '../../components/Row';
import { t } from '../../i18n';

export function WidgetsRow() {
  const navigation = useNavigation();
  return (
    <Row
      icon="widgets-outline"
      title={t('widgets.title')}
      onPress={() => navigation.navigate('Widgets')}
    />
  );
}
