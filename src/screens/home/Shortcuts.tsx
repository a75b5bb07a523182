import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes';
import { Button } from '../../components/Button/Button';
import { Inline } from '../../components/Layout/Layout';

const SHORTCUTS = [
  { icon: 'contacts', label: 'contacts.title', route: ROUTES.contacts },
  { icon: 'link', label: 'links.title', route: ROUTES.links },
  { icon: 'receive', label: 'claim.entry', route: ROUTES.claim },
] as const;

export function Shortcuts() {
  const { t } = useTranslation();
  return (
    <Inline $wrap $justify="center" style={{ rowGap: 0 }}>
      {SHORTCUTS.map(({ icon, label, route }) => (
        <Button
          key={route}
          compact
          variant="text"
          icon={icon}
          label={t(label)}
          onPress={() => router.navigate(route)}
        />
      ))}
    </Inline>
  );
}
