import { useEffect, useState } from 'react';
import { billing } from '../../platform/billing';
import type { Offering } from '../../platform/billing/types';

export function useOfferings() {
  const [offerings, setOfferings] = useState<Offering[] | 'loading' | 'unreachable'>('loading');
  const isLoading = offerings === 'loading';
  useEffect(() => {
    if (!isLoading || billing.seller === 'phoneOnly') return;
    billing.getOfferings().then(
      (loaded) => setOfferings(loaded.length > 0 ? loaded : 'unreachable'),
      () => setOfferings('unreachable'),
    );
  }, [isLoading]);
  return { offerings, retry: () => setOfferings('loading') };
}
