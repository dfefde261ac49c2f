import Sparkles from 'lucide-react-native/icons/sparkles';
import { t } from '../../i18n';
import { Group } from '../../ui/Group';
import { Row } from '../../ui/Row';
import type { AdProvider } from './types';

/** The bundled banner: it loads nothing and tracks nobody, whatever the consent. */
export const ads: AdProvider = {
  Banner: ({ onUpgrade }) => (
    <Group testID="ad-banner">
      <Row
        glyph={Sparkles}
        title={t('ad.title')}
        detail={t('ad.body')}
        value={t('ad.label')}
        onPress={onUpgrade}
      />
    </Group>
  ),
};
