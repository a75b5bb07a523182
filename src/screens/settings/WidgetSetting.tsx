import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { approveWeakening } from '../../store/security/approval';
import { selectHideWidgetAmounts, widgetAmountsHidden } from '../../store/widgets/widgetsSlice';
import { SwitchRow } from '../../components/SwitchRow/SwitchRow';

export function WidgetSetting() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  async function switchHiding(hidden: boolean) {
    if (hidden || (await dispatch(approveWeakening()))) dispatch(widgetAmountsHidden(hidden));
  }
  return (
    <SwitchRow
      icon="eyeOff"
      title={t('widgets.hideAmounts')}
      caption={t('widgets.hideAmountsCaption')}
      value={useAppSelector(selectHideWidgetAmounts)}
      onChange={switchHiding}
    />
  );
}
