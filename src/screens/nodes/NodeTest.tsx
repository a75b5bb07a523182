import { useTranslation } from 'react-i18next';

import { useNodeTest } from './useNodeTest';
import { useSavedChange } from '../../hooks/network/useSavedChange';
import { useAppSelector } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import { ANY_CERTIFICATE } from '../../services/engine/networkCalls';
import { selectNetwork } from '../../store/network/networkSelectors';
import { fingerprintForgotten } from '../../store/network/networkSlice';
import type { NodeEntry } from '../../store/network/NodeEntry';
import { Button } from '../../components/Button/Button';
import { Notice } from '../../components/Notice/Notice';
import { Text } from '../../components/Text/Text';

interface NodeTestProps {
  /** Undefined while the form holds no valid node. */
  node: NodeEntry | undefined;
  onInvalid?: () => void;
}

/** In pairs, as `openssl x509 -fingerprint` and monerod's operators write it. */
const spellOut = (fingerprint: string) => fingerprint.toUpperCase().replace(/..(?=.)/g, '$& ');

export function NodeTest({ node, onInvalid }: NodeTestProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { test, status, problem, busy } = useNodeTest(node);
  const { change } = useSavedChange();
  const accepted = useAppSelector((state) => node && selectNetwork(state).fingerprints[node.url]);
  const wasAccepted = accepted !== undefined;
  const fingerprint = problem?.code === 'nodeCertificate' && String(problem.details?.fingerprint);

  return (
    <>
      {status && (
        <Notice
          tone="success"
          message={t('nodes.works', {
            height: format.integer(status.height),
            latency: status.latencyMs,
          })}
        />
      )}
      {problem && !fingerprint && <Notice tone="danger" message={format.problem(problem)} />}
      {!!fingerprint && (
        <Notice
          tone={wasAccepted ? 'danger' : 'warning'}
          title={t(wasAccepted ? 'nodes.certificateChanged' : 'nodes.certificateUnknown')}
          message={t('nodes.compareFingerprint')}
          action={{ label: t('nodes.trust'), onPress: () => void test(fingerprint) }}
        >
          <Text variant="figures" selectable>
            {spellOut(fingerprint)}
          </Text>
        </Notice>
      )}
      {!!fingerprint && wasAccepted && (
        <Notice
          tone="warning"
          message={t('nodes.uncheckedHint')}
          action={{ label: t('nodes.unchecked'), onPress: () => void test(ANY_CERTIFICATE) }}
        />
      )}
      {node && accepted === ANY_CERTIFICATE && (
        <Notice
          tone="warning"
          message={t('nodes.unchecked')}
          action={{
            label: t('nodes.checkAgain'),
            onPress: () => change(fingerprintForgotten(node.url)),
          }}
        />
      )}
      <Button
        variant="secondary"
        label={t('nodes.test')}
        busy={busy}
        onPress={() => (node ? void test() : onInvalid?.())}
      />
    </>
  );
}
