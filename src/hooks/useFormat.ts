import { useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat, type Format } from '../i18n/createFormat';

export function useFormat(): Format {
  const { language } = useTranslation().i18n;
  const decimalMark = useLocales()[0].decimalSeparator === ',' ? ',' : '.';
  return useMemo(() => createFormat(language, decimalMark), [language, decimalMark]);
}
