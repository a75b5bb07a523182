import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/store';
import { Button } from '../../components/Button/Button';
import { TextField, type TextFieldProps } from '../../components/TextField/TextField';

interface ProofFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** For a long text that comes from somewhere else. */
export function ProofField(props: ProofFieldProps) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  return (
    <TextField
      multiline
      numberOfLines={props.value.length > 24 || props.value.includes('\n') ? 4 : 1}
      action={
        props.value === '' && (
          <Button
            compact
            variant="text"
            label={t('common.paste')}
            aria-label={`${t('common.paste')}: ${props.label}`}
            onPress={() => clipboard.paste().then(props.onChangeText, () => undefined)}
          />
        )
      }
      {...props}
    />
  );
}
