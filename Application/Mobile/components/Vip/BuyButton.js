import {useTranslation} from 'react-i18next';
import AppText from '../Common/AppText';
import Button from '../Common/Button';

/** Buys or changes to `offer`, with its price and renewal said where the user commits. */
export default function BuyButton({offer: {plan, price}, changing, store}) {
  const {t} = useTranslation();
  return (
    <>
      <Button
        title={t(changing ? 'vip.change' : 'vip.subscribe', {
          rate: t(`vip.rates.${plan}`, {price}),
        })}
        busy={store.busy === plan}
        disabled={Boolean(store.busy) && store.busy !== plan}
        onPress={() => store.buy(plan)}
      />
      <AppText variant="caption" centred>
        {t('vip.renewsUntilCancelled')}
      </AppText>
    </>
  );
}
