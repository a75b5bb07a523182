import { useTranslation } from 'react-i18next';
import type { Seed } from '../../monero/seed/Seed';
import { AddressText } from '../AddressText/AddressText';
import { Detail, DetailList } from '../DetailList/DetailList';
import { StartDetail } from './StartDetail';

interface SeedDetailsProps {
  seed: Seed;
  address: string;
  restoreHeight: number;
}

/** All that a restore needs besides the words, and the address to check it by. Nothing secret is drawn. */
export function SeedDetails({ seed, address, restoreHeight }: SeedDetailsProps) {
  const { t } = useTranslation();
  return (
    <DetailList>
      <Detail label={t('seed.address')}>
        <AddressText value={address} />
      </Detail>
      <Detail label={t('seed.type')} value={t(`seed.schemes.${seed.scheme}`)} />
      {seed.derivation && (
        <Detail label={t('seed.derivation')} value={t(`seed.derivations.${seed.derivation}`)} />
      )}
      {seed.words.length > 0 && (
        <Detail
          label={t('seed.passphrase')}
          value={t(seed.passphrase ? 'seed.withPassphrase' : 'seed.withoutPassphrase')}
          color={seed.passphrase ? 'warning' : 'text'}
        />
      )}
      <StartDetail height={restoreHeight} />
    </DetailList>
  );
}
