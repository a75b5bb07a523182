import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { Inline } from '../../../components/Layout/Layout';
import styled from 'styled-components/native';
import type { RestoreFormState } from './useRestoreForm';

/** The ways in which a whole wallet arrives. Each tells its form by itself. */
export function WalletSources({ form, onScan }: { form: RestoreFormState; onScan: () => void }) {
  const { t } = useTranslation();
  const sources = [
    { icon: 'copy', label: t('common.paste'), onPress: form.paste },
    { icon: 'scan', label: t('restore.scan'), onPress: onScan },
    { icon: 'document', label: t('restore.file'), onPress: form.pickFiles },
  ] as const;
  return (
    <Inline $wrap>
      {sources.map((source) => (
        <Share key={source.icon}>
          <Button compact variant="secondary" {...source} />
        </Share>
      ))}
    </Inline>
  );
}

const Share = styled.View`
  flex-grow: 1;
  max-width: 100%;
`;
