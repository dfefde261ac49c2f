import type { ComponentType } from 'react';
import type { Settings } from '../../domain/settings';

export interface BannerProps {
  /** A provider may personalise only on `granted`. */
  consent: Settings['adsConsent'];
  onUpgrade: () => void;
}

export interface AdProvider {
  Banner: ComponentType<BannerProps>;
}
