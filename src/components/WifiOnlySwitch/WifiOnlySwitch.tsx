import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectBackground } from '../../store/sync/backgroundSelectors';
import { wifiOnlySwitched } from '../../store/sync/backgroundSlice';
import { SwitchRow } from '../SwitchRow/SwitchRow';

export function WifiOnlySwitch({ caption }: { caption: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wifiOnly = useAppSelector((state) => selectBackground(state).wifiOnly);
  return (
    <SwitchRow
      title={t('syncSettings.wifiOnly')}
      caption={caption}
      value={wifiOnly}
      onChange={(value) => dispatch(wifiOnlySwitched(value))}
    />
  );
}
