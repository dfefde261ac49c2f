import { useAtomValue } from 'jotai';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { products, type ProductId } from '../../../contract/catalogue';
import { plans } from '../../domain/plans';
import { t } from '../../i18n';
import type { Offering } from '../../platform/billing/types';
import { isBuyingAtom, purchase } from '../../state/plan';
import { Button } from '../../ui/Button';
import { CheckRow } from '../../ui/CheckRow';
import { Group } from '../../ui/Group';
import { Text } from '../../ui/Text';

const priceOf = ({ productId, price }: Offering) =>
  t(`paywall.price.${products[productId].period}`, { price });

function detailOf({ productId, trialDays }: Offering): string | undefined {
  if (trialDays > 0) return t('paywall.trial', { days: trialDays });
  const isNoAds = products[productId].entitlement === 'no_ads';
  return isNoAds ? t('paywall.noAdsDetail', { limit: plans.noAds.pickLimit }) : undefined;
}

interface ListProps {
  offerings: Offering[];
  chosen: Offering;
  onChoose: (productId: ProductId) => void;
}

export function OfferingList({ offerings, chosen, onChoose }: ListProps) {
  return (
    <View role="radiogroup" aria-label={t('paywall.choose')}>
      <Group>
        {offerings.map((offering) => (
          <CheckRow
            key={offering.productId}
            role="radio"
            glyph={offering === chosen ? CircleCheck : Circle}
            title={t(`paywall.product.${offering.productId}`)}
            detail={detailOf(offering)}
            trailing={
              <Text variant="callout" style={{ fontWeight: '600', maxWidth: '45%' }}>
                {priceOf(offering)}
              </Text>
            }
            isOn={offering === chosen}
            onChange={() => onChoose(offering.productId)}
          />
        ))}
      </Group>
    </View>
  );
}

export function BuyButton({ offering }: { offering: Offering }) {
  const isBuying = useAtomValue(isBuyingAtom);
  const { productId, trialDays } = offering;
  const renewal = products[productId].period === 'lifetime' ? 'once' : 'renewing';
  const kind = trialDays > 0 ? 'trial' : renewal;
  return (
    <>
      <Button
        size="large"
        label={t(`paywall.buy.${kind}`)}
        isBusy={isBuying}
        onPress={() => void purchase(productId)}
      />
      <Text variant="caption" color="secondaryText" isCentered>
        {t(`paywall.terms.${kind}`, { days: trialDays, price: priceOf(offering) })}
      </Text>
    </>
  );
}
