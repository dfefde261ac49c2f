import { t } from '../i18n';
import { toast } from '../platform/toast';

/** The Paywall is an owner screen, so a session can only point to it. */
export function explainNeedsPlus(): void {
  toast(t('toast.needsPlus', { returnObjects: true }));
}
