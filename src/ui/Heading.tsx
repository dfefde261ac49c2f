import { View } from 'react-native';
import { Text } from './Text';
import { space } from './theme';

interface Props {
  title: string;
  message?: string;
  isLarge?: boolean;
  level?: 1 | 2;
}

export function Heading({ title, message, isLarge, level = 2 }: Props) {
  return (
    <View style={{ gap: space.s, padding: space.s }}>
      <Text role="heading" aria-level={level} variant={isLarge ? 'largeTitle' : 'title'} isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="callout" color="secondaryText" isCentered>
          {message}
        </Text>
      )}
    </View>
  );
}
