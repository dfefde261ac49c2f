import { DrawerActions, useIsFocused, useRoute } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import { t } from '../i18n';
import { IconButton } from '../ui/IconButton';
import { useBack } from '../ui/useBack';
import { useOwnerNavigation } from './routes';

export function MenuButton() {
  const navigation = useOwnerNavigation();
  const isHome = useRoute().name === 'Home';
  useBack(() => navigation.navigate('Home'), useIsFocused() && !isHome);
  const open = () => navigation.dispatch(DrawerActions.openDrawer());
  return <IconButton glyph={Menu} label={t('drawer.open')} onPress={open} />;
}

export function BackButton({ onBack }: { onBack: () => void }) {
  useBack(onBack);
  return <IconButton glyph={ChevronLeft} label={t('common.back')} onPress={onBack} />;
}
