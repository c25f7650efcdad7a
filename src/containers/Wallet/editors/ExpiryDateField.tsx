import { useField } from 'formik';

import { FormDateField } from '../../../components/form/FormDateField';
import {
  fromDateParts,
  toCalendarDate,
  type DateParts,
} from '../../../core/dates/calendarDate';
import { useServices } from '../../../hooks/useServices';
import { t } from '../../../i18n';

/** The form's optional `expiry`. An unlikely date warns, and can be saved. */
export function ExpiryDateField({
  purchaseDate,
}: {
  purchaseDate?: string | null;
}) {
  const { clock } = useServices();
  const [{ value }] = useField<DateParts>('expiry');
  const expiry = fromDateParts(value);

  function getWarning() {
    if (expiry && purchaseDate && expiry < purchaseDate) {
      return t('wallet.warnings.expiryBeforePurchase');
    }
    return expiry && expiry < toCalendarDate(clock.getTimeMs())
      ? t('wallet.warnings.expired')
      : undefined;
  }

  return (
    <FormDateField
      name="expiry"
      label={t('wallet.fields.expiry')}
      warning={getWarning()}
    />
  );
}
