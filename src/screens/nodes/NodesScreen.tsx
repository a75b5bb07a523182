import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../constants/routes';
import { useSavedChange } from '../../hooks/network/useSavedChange';
import { useAppSelector, useServices } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { openLogin } from '../../store/network/applyNetwork';
import { selectNetwork } from '../../store/network/networkSelectors';
import { nodeDeleted, nodeSelected, type SavedNode } from '../../store/network/networkSlice';
import type { NodeEntry } from '../../store/network/NodeEntry';
import { nodeInUse, shippedUrls } from '../../store/network/nodeList';
import { Button } from '../../components/Button/Button';
import { NodeFault } from '../../components/NodeBanner/NodeFault';
import { Notice } from '../../components/Notice/Notice';
import { Row } from '../../components/Row/Row';
import { Screen } from '../../components/Screen/Screen';
import { Section } from '../../components/Section/Section';
import { Sheet } from '../../components/Sheet/Sheet';
import { SwitchRow } from '../../components/SwitchRow/SwitchRow';
import { Text } from '../../components/Text/Text';
import { CustomNodeSheet } from './CustomNodeSheet';
import { NodeRow } from './NodeRow';
import { NodeTest } from './NodeTest';

type Opened = { kind: 'custom'; node?: NodeEntry } | { kind: 'listed'; node: NodeEntry };

export function NodesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const services = useServices();
  const network = useAppSelector(selectNetwork);
  const { change, problem } = useSavedChange();
  const [opened, setOpened] = useState<Opened>();
  const close = () => setOpened(undefined);

  const { customNodes, torEnabled } = network;
  const shipped = shippedUrls(services.config);
  const urlInUse = nodeInUse(network, services.config)?.url;
  const listedUrls = [...new Set([...shipped, ...(urlInUse ? [urlInUse] : [])])].filter(
    (url) => !customNodes.some((node) => node.url === url),
  );

  async function edit(node: SavedNode) {
    // A password that no longer opens is typed anew.
    const login = await openLogin(services, node).catch(() => undefined);
    setOpened({ kind: 'custom', node: { url: node.url, login } });
  }

  const row = (url: string, onOpen: () => void) => (
    <NodeRow
      key={url}
      url={url}
      isDefault={url === shipped[0]}
      isInUse={url === urlInUse}
      onSelect={() => change(nodeSelected(url))}
      onOpen={onOpen}
    />
  );

  return (
    <Screen
      title={t('nodes.title')}
      footer={
        <Button icon="add" label={t('nodes.add')} onPress={() => setOpened({ kind: 'custom' })} />
      }
    >
      <Text variant="caption" color="muted">
        {t('nodes.intro')}
      </Text>
      <Row
        compact
        chevron
        icon="tor"
        title={t('tor.title')}
        value={t(torEnabled ? 'tor.on' : 'tor.off')}
        valueColor="muted"
        onPress={() => router.navigate(ROUTES.tor)}
      />
      <NodeFault />
      {problem && <Notice tone="danger" message={format.problem(problem)} />}
      {customNodes.length > 0 && (
        <Section title={t('nodes.custom')}>
          {customNodes.map((node) => row(node.url, () => void edit(node)))}
        </Section>
      )}
      {listedUrls.length > 0 && (
        <Section title={t('nodes.public')}>
          {shipped.length > 1 && (
            <SwitchRow
              icon="refresh"
              title={t('nodes.automatic')}
              caption={t('nodes.automaticHint')}
              value={network.selectedUrl === null}
              onChange={(isOn) => change(nodeSelected(isOn ? null : (urlInUse ?? null)))}
            />
          )}
          {listedUrls.map((url) => row(url, () => setOpened({ kind: 'listed', node: { url } })))}
        </Section>
      )}

      {opened?.kind === 'listed' && (
        <Sheet open title={t('nodes.testTitle')} onClose={close}>
          <Text variant="figures" selectable>
            {opened.node.url}
          </Text>
          <NodeTest node={opened.node} />
        </Sheet>
      )}
      {opened?.kind === 'custom' && (
        <CustomNodeSheet
          saved={opened.node}
          isInUse={opened.node?.url === urlInUse}
          onClose={close}
          onDelete={() => {
            if (opened.node) change(nodeDeleted(opened.node.url));
            close();
          }}
        />
      )}
    </Screen>
  );
}
