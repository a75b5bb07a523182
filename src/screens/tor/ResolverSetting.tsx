import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { chooseTorResolvers } from '../../store/names/chooseResolvers';
import { selectTorResolvers } from '../../store/names/namesSlice';
import { Row } from '../../components/Row/Row';
import { TextSheet } from '../../components/TextSheet/TextSheet';

export function ResolverSetting() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const resolvers = useAppSelector(selectTorResolvers).join(', ');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        compact
        chevron
        icon="globe"
        title={t('names.resolvers')}
        caption={resolvers || t('names.defaultResolvers')}
        onPress={() => setOpen(true)}
      />
      <TextSheet
        open={open}
        title={t('names.resolvers')}
        label={t('names.addresses')}
        hint={t('names.resolversHint')}
        initialText={resolvers}
        onSave={(text) => dispatch(chooseTorResolvers(text))}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
