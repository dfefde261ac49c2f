import { useNavigation, type NavigationProp } from '@react-navigation/native';

export type DocumentName = 'howToUse' | 'terms' | 'privacy';

export type DrawerRoutes = Record<'Home' | 'History' | 'Settings', undefined>;

export type OwnerRoutes = Record<'Drawer', undefined> &
  Record<'Set', { id: string }> &
  Record<'Document', { name: DocumentName }>;

export const useOwnerNavigation = () => useNavigation<NavigationProp<OwnerRoutes & DrawerRoutes>>();
