import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { View } from 'react-native';
import { t } from '../../i18n';
import { containment } from '../../platform/containment';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { BackButton } from '../navigationButtons';
import type { DocumentName, OwnerRoutes } from '../routes';

export function DocumentPage({ name, onBack }: { name: DocumentName; onBack: () => void }) {
  const key = name === 'howToUse' ? (`howToUse.${containment.kind}` as const) : name;
  const sections: readonly { heading: string; lines: readonly string[] }[] = t(`documents.${key}`, {
    returnObjects: true,
  });
  return (
    <Page title={t(`documents.titles.${name}`)} start={<BackButton onBack={onBack} />}>
      {sections.map(({ heading, lines }) => (
        <View key={heading} style={{ gap: space.s }}>
          <Text role="heading" aria-level={2} variant="title">
            {heading}
          </Text>
          {lines.map((line) => (
            <Text key={line} variant="callout">
              {line}
            </Text>
          ))}
        </View>
      ))}
    </Page>
  );
}

export function DocumentScreen({
  route,
  navigation,
}: NativeStackScreenProps<OwnerRoutes, 'Document'>) {
  return <DocumentPage name={route.params.name} onBack={() => navigation.goBack()} />;
}
