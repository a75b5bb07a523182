import { useTranslation } from 'react-i18next';
import { Detail } from '../../components/DetailList/DetailList';
import { Icon } from '../../components/Icon/Icon';
import { Inline } from '../../components/Layout/Layout';
import { Text } from '../../components/Text/Text';

/** A row of Review. A payment carries a name only once DNSSEC has validated its address. */
export function VerifiedName({ alias }: { alias: string }) {
  const { t } = useTranslation();
  return (
    <Detail label={t('contacts.name')} value={alias}>
      <Inline $gap="xs" $justify="flex-end">
        <Icon name="shield" size={16} color="success" />
        <Text variant="captionBold" color="success">
          {t('names.verified')}
        </Text>
      </Inline>
    </Detail>
  );
}
