import { useFormikContext } from 'formik';
import { useState } from 'react';
import { View } from 'react-native';

import { FormTextField } from '../../../components/form/FormTextField';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { t } from '../../../i18n';
import {
  TOTP_ALGORITHMS,
  TOTP_DIGIT_COUNTS,
  type Totp,
} from '../../../models/logins';
import type { LoginValues } from './loginForm';

export function formatCodeOptions({ digits, period, algorithm }: Totp): string {
  return t('logins.code.optionsSummary', {
    digits,
    period,
    algorithm: t(`logins.code.algorithms.${algorithm}`),
  });
}

/** The digits, algorithm and period of a bare secret, as a row that expands. */
export function CodeOptions({ totp }: { totp: Totp | null }) {
  const { values, setFieldValue } = useFormikContext<LoginValues>();
  // `totp` is null while the period is invalid, and its error must show.
  const [isExpanded, setIsExpanded] = useState(!totp);

  return (
    <View>
      <Row
        icon="tune-variant"
        title={t('logins.code.options')}
        subtitle={
          totp && !isExpanded
            ? formatCodeOptions(totp)
            : t('logins.code.optionsHint')
        }
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="textSecondary"
          />
        }
        onPress={() => setIsExpanded(!isExpanded || !totp)}
      />
      {isExpanded && (
        <View className="gap-3 px-4 pb-4">
          <SegmentedControl
            label={t('logins.code.digits')}
            options={TOTP_DIGIT_COUNTS.map(count => ({
              value: count,
              label: t('logins.code.digitCount', { count }),
            }))}
            value={values.code.digits}
            onChange={digits => void setFieldValue('code.digits', digits)}
          />
          <SegmentedControl
            label={t('logins.code.algorithm')}
            options={TOTP_ALGORITHMS.map(value => ({
              value,
              label: t(`logins.code.algorithms.${value}`),
            }))}
            value={values.code.algorithm}
            onChange={value => void setFieldValue('code.algorithm', value)}
          />
          <FormTextField
            validatesWhileTyping
            name="code.periodText"
            label={t('logins.code.period')}
            keyboardType="number-pad"
          />
        </View>
      )}
    </View>
  );
}
