import { Linking } from 'react-native';
import { t } from '../../i18n';
import { billing } from '../../platform/billing';
import { openPaywall } from '../../state/paywall';
import { deleteMyData, restorePurchases, simulateExpiry } from '../../state/plan';
import { Group } from '../../ui/Group';
import { Row } from '../../ui/Row';
import { usePlanStatus } from '../usePlanStatus';

export function PlanSettings() {
  const { tier, name, sentence } = usePlanStatus();
  const { seller, managementUrl } = billing;
  const isPaid = tier !== 'free';
  return (
    <Group
      title={t('settings.plan')}
      footnote={seller === 'store' ? undefined : t(`paywall.${seller}`)}
    >
      <Row
        title={t('settings.plan')}
        detail={sentence}
        value={name}
        onPress={() => void openPaywall('plans')}
      />
      {seller !== 'phoneOnly' && (
        <Row title={t('settings.restore')} onPress={() => void restorePurchases()} />
      )}
      {managementUrl !== null && (
        <Row title={t('settings.manage')} onPress={() => void Linking.openURL(managementUrl)} />
      )}
      {seller !== 'standIn' && (
        <Row title={t('settings.deleteData')} isDestructive onPress={() => void deleteMyData()} />
      )}
      {seller === 'standIn' && isPaid && (
        <Row
          title={t('settings.simulateExpiry')}
          isDestructive
          onPress={() => void simulateExpiry()}
        />
      )}
    </Group>
  );
}
