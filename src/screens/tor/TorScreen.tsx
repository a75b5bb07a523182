import { useIsFocused } from 'expo-router';
import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavedChange } from '../../hooks/network/useSavedChange';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useBackButton } from '../../hooks/useBackButton';
import { useFormat } from '../../hooks/useFormat';
import { parseProxy } from '../../monero/nodeUrl';
import { selectNetwork } from '../../store/network/networkSelectors';
import { proxyChosen, torSwitched } from '../../store/network/networkSlice';
import { approveWeakening } from '../../store/security/approval';
import { goBack } from '../../utils/goBack';
import { problemOf } from '../../utils/problemOf';
import { sameJson } from '../../monero/sameJson';
import { Button } from '../../components/Button/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog/ConfirmDialog';
import { NodeFault } from '../../components/NodeBanner/NodeFault';
import { Notice } from '../../components/Notice/Notice';
import { ResolverSetting } from './ResolverSetting';
import { Screen } from '../../components/Screen/Screen';
import { SwitchRow } from '../../components/SwitchRow/SwitchRow';
import { Text } from '../../components/Text/Text';
import { TextField } from '../../components/TextField/TextField';

export function TorScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const format = useFormat();
  const { torEnabled, proxy } = useAppSelector(selectNetwork);
  const { change, problem } = useSavedChange();
  const [isLeaving, setIsLeaving] = useState(false);
  const form = useFormik({
    initialValues: { host: proxy.host, port: String(proxy.port) },
    async onSubmit({ host, port }, { resetForm }) {
      if (problemOf(() => parseProxy(host, port))) return;
      const chosen = parseProxy(host, port);
      // Whoever runs the proxy sees what Tor would hide.
      const weakens = torEnabled && !sameJson(chosen, proxy);
      if (weakens && !(await dispatch(approveWeakening()))) return;
      change(proxyChosen(chosen));
      resetForm({ values: { host: chosen.host, port: String(chosen.port) } });
    },
  });

  const leave = () => (form.dirty ? setIsLeaving(true) : goBack());
  useBackButton(leave, useIsFocused());

  const mistake =
    form.submitCount > 0 && problemOf(() => parseProxy(form.values.host, form.values.port));
  const field = (name: 'host' | 'port') => ({
    label: t(`tor.${name}`),
    value: form.values[name],
    onChangeText: form.handleChange(name),
    onSubmitEditing: form.submitForm,
    error:
      mistake && mistake.code.startsWith('port') === (name === 'port')
        ? format.problem(mistake)
        : undefined,
  });

  async function switchTor(enabled: boolean) {
    if (!enabled && !(await dispatch(approveWeakening()))) return;
    if (enabled && form.dirty) await form.submitForm();
    // Tor goes on even with a mistake in the fields, since off is the state that leaks.
    change(torSwitched(enabled));
  }

  return (
    <Screen title={t('tor.title')} onLeave={leave}>
      <SwitchRow icon="tor" title={t('tor.use')} value={torEnabled} onChange={switchTor} />
      <Text variant="caption" color="muted">
        {t('tor.help')}
      </Text>
      {torEnabled && <NodeFault />}
      {problem && <Notice tone="danger" message={format.problem(problem)} />}
      <TextField {...field('host')} inputMode="url" />
      <TextField {...field('port')} inputMode="numeric" />
      {form.dirty && <Button label={t('tor.save')} onPress={() => void form.submitForm()} />}
      <ResolverSetting />
      <ConfirmDialog
        danger
        open={isLeaving}
        title={t('common.discardTitle')}
        message={t('payment.discardMessage')}
        confirmLabel={t('payment.discard')}
        cancelLabel={t('payment.keepEditing')}
        onConfirm={goBack}
        onCancel={() => setIsLeaving(false)}
      />
    </Screen>
  );
}
