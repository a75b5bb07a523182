import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/store';
import { isEncryptedUrl, isOnionUrl, shortenOnion, splitNodeUrl } from '../../monero/nodeUrl';
import { ANY_CERTIFICATE } from '../../services/engine/networkCalls';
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

export function NodeRow({ url, isDefault, isInUse, onSelect, onOpen }: NodeRowProps) {
  const { t } = useTranslation();
  const latency = useAppSelector((state) => selectNetwork(state).readings[url]?.latencyMs);
  const { host, port } = splitNodeUrl(url);
  const name = shortenOnion(host);
  const isUnchecked = useAppSelector(
    (state) => selectNetwork(state).fingerprints[url] === ANY_CERTIFICATE,
  );
  const encryption = t(isUnchecked ? 'nodes.unchecked' : 'nodes.encrypted');
  const protection = isEncryptedUrl(url) ? encryption : t('nodes.plain');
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
