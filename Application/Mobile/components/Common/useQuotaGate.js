import {FREE_USES_PER_MONTH} from '@kerbsight/rules';
import {useNavigation} from '@react-navigation/native';
import dayjs from 'dayjs';
import {t} from 'i18next';
import {useCallback} from 'react';
import {confirm} from '../../tools/dialogStore';
import {formatDate} from '../../tools/format';
import {canUse} from '../../tools/quotaStore';
import {visit} from './visit';

/**
 * Gives a function to await before work that costs a use. With none left it offers VIP and waits
 * for the user to come back. It resolves to whether the work may go on.
 */
export default function useQuotaGate() {
  const navigation = useNavigation();
  return useCallback(async () => {
    if (canUse()) return true;
    const wantsVip = await confirm({
      title: t('common.quota.title'),
      text: t('common.quota.text', {
        total: FREE_USES_PER_MONTH,
        date: formatDate(dayjs().add(1, 'month').startOf('month')),
      }),
      confirmTitle: t('common.quota.getVip'),
      cancelTitle: t('common.notNow'),
    });
    if (!wantsVip) return false;
    await visit(navigation, 'Vip', {returnOnPurchase: true});
    return canUse();
  }, [navigation]);
}
