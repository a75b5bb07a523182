import { useState } from 'react';
import { Platform } from 'react-native';
import { IconButton } from '../../../components/IconButton/IconButton';
import { useSecretScreen } from '../../../components/SecretScreen/SecretScreen';
import { TextField, type TextFieldProps } from '../../../components/TextField/TextField';

interface HiddenFieldProps extends TextFieldProps {
  eyeLabels: { show: string; hide: string };
}

/** A passphrase or a password, as dots until the user asks to see it. */
export function HiddenField({ eyeLabels, ...field }: HiddenFieldProps) {
  useSecretScreen();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      textContentType="none"
      keyboardType={shown && Platform.OS === 'android' ? 'visible-password' : 'default'}
      action={
        <IconButton
          icon={shown ? 'eyeOff' : 'eye'}
          color="muted"
          label={shown ? eyeLabels.hide : eyeLabels.show}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
