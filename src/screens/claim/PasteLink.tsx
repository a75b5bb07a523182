import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useServices } from '../../hooks/store';
import { useFormat } from '../../hooks/useFormat';
import type { Problem } from '../../monero/WalletError';
import { openClaimLink } from '../../store/links/claimLink';
import { problemOf } from '../../utils/problemOf';
import { Button } from '../../components/Button/Button';
import { Screen } from '../../components/Screen/Screen';
import { TextField } from '../../components/TextField/TextField';
import type { ClaimFrame } from './ClaimFrame';

export function PasteLink({ frame }: { frame: ClaimFrame }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { clipboard } = useServices();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<Problem>();

  function open(link: string) {
    setText(link);
    setProblem(problemOf(() => dispatch(openClaimLink(link))));
  }
  const paste = () => clipboard.paste().then(open, () => open(''));

  return (
    <Screen {...frame} footer={<Button label={t('common.continue')} onPress={() => open(text)} />}>
      <TextField
        label={t('claim.field')}
        hint={t('claim.fieldHint')}
        value={text}
        error={problem && format.problem(problem)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        action={<Button compact variant="text" label={t('common.paste')} onPress={paste} />}
        onChangeText={(typed) => {
          setText(typed);
          setProblem(undefined);
        }}
        onSubmitEditing={() => open(text)}
      />
    </Screen>
  );
}
