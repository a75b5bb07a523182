import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { Button } from '../Button/Button';
import { Inline } from '../Layout/Layout';

export function Shortcuts() {
  const { t } = useTranslation();
  return (
    <Inline $wrap $justify="center" style={{ rowGap: 0 }}>
      <Button
        compact
        variant="text"
        icon="contacts"
        label={t('contacts.title')}
        onPress={() => router.navigate(ROUTES.contacts)}
      />
      <Button
        compact
        variant="text"
        icon="link"
        label={t('links.title')}
        onPress={() => router.navigate(ROUTES.links)}
      />
      <Button
        compact
        variant="text"
        icon="receive"
        label={t('claim.entry')}
        onPress={() => router.navigate(ROUTES.claim)}
      />
    </Inline>
  );
}
