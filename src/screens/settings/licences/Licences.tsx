import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useTheme } from 'styled-components/native';
import { libraries, texts } from './licences.json';
import { Row } from '../../../components/Row/Row';
import { Screen } from '../../../components/Screen/Screen';
import { Sheet } from '../../../components/Sheet/Sheet';
import { Text } from '../../../components/Text/Text';

type Library = (typeof libraries)[number];

/** `npm run check:phones -- bundles` writes licences.json from what the phone apps hold. */
export function Licences() {
  const { t } = useTranslation();
  const { space } = useTheme();
  const [opened, setOpened] = useState<Library | null>(null);

  return (
    <Screen title={t('settings.licences')} scroll={false}>
      <FlatList
        data={libraries}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ gap: space.sm, paddingBottom: space.md }}
        ListHeaderComponent={<Text color="muted">{t('licences.intro')}</Text>}
        renderItem={({ item }) => (
          <Row
            compact
            // A scoped name may wrap after its slash.
            title={item.name.replace('/', '/\u200b')}
            caption={item.licence}
            chevron={item.text !== null}
            onPress={item.text === null ? undefined : () => setOpened(item)}
          />
        )}
      />
      <Sheet open={opened !== null} title={opened?.name ?? ''} onClose={() => setOpened(null)}>
        <Text variant="caption" selectable>
          {texts[opened?.text ?? 0]}
        </Text>
      </Sheet>
    </Screen>
  );
}
