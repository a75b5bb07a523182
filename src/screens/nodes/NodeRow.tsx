import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/store';
import { isEncryptedUrl, isOnionUrl, splitNodeUrl } from '../../monero/nodeUrl';
import { selectNetwork } from '../../store/network/networkSelectors';
import { IconButton } from '../../components/IconButton/IconButton';
import { Row } from '../../components/Row/Row';

interface NodeRowProps {
  url: string;
  isDefault: boolean;
  isInUse: boolean;
  onSelect: () => void;
  onOpen: () => void;
}

/** An onion name is too long for a row, and its two ends tell it apart. */
const shortenOnion = (host: string) => host.replace(/(\w{8})\w{44}(\w{4}\.onion)/, '$1…$2');

export function NodeRow({ url, isDefault, isInUse, onSelect, onOpen }: NodeRowProps) {
  const { t } = useTranslation();
  const latency = useAppSelector((state) => selectNetwork(state).readings[url]?.latencyMs);
  const { host, port } = splitNodeUrl(url);
  const name = shortenOnion(host);
  const protection = isEncryptedUrl(url) ? t('nodes.encrypted') : t('nodes.plain');
  const facts = [
    isDefault && t('nodes.default'),
    t('nodes.portNumber', { port }),
    isOnionUrl(url) ? t('nodes.onion') : protection,
    latency !== undefined && t('nodes.latency', { latency }),
  ];
  const icon = isOnionUrl(url) ? 'tor' : 'node';

  return (
    <Row
      role="radio"
      aria-checked={isInUse}
      active={isInUse}
      icon={isInUse ? 'check' : icon}
      title={name}
      caption={facts.filter(Boolean).join(' · ')}
      onPress={onSelect}
      action={
        <IconButton
          icon="more"
          color={isInUse ? 'onFill' : 'muted'}
          label={t('nodes.options', { name: `${name}:${port}` })}
          onPress={onOpen}
        />
      }
    />
  );
}
