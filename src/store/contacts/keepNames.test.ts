import { secondPhone, withBackups } from '../../../tests/support/backupPhones';
import { setUpFunded } from '../../../tests/support/fundedApp';
import { primaryAddressOf } from '../../monero/keys';
import { selectContactNameOf } from './contactsSlice';
import { addContacts } from './importContacts';
import { deleteContact, saveContact } from './manageContacts';

const ELSEWHERE = primaryAddressOf('0b'.padEnd(64, '0'));
const idOf = (app) => app.getState().contacts.list[0].id;
const EDITS = {
  moved: (app) => saveContact({ name: 'Alice', destination: ELSEWHERE }, idOf(app)),
  renamed: (app) => saveContact({ name: 'Bob', destination: app.order.address }, idOf(app)),
  deleted: (app) => deleteContact(idOf(app)),
};

describe.each(['before', 'after'])('J3: Alice is saved %s she is paid', (when) => {
  test.each(Object.keys(EDITS))(
    'and %s: the payment keeps her name, in a backup too',
    async (edit) => {
      const app = withBackups(await setUpFunded());
      const save = () =>
        app.dispatch(saveContact({ name: 'Alice', destination: app.order.address }));
      if (when === 'before') await save();
      const { txid } = await app.pay();
      if (when === 'after') await save();
      await app.dispatch(EDITS[edit](app));

      const named = { recipients: [{ name: 'Alice' }] };
      expect(await app.row(txid)).toMatchObject({ status: 'pending', ...named });
      await app.mine(1);
      expect(await app.row(txid)).toMatchObject({ status: 'confirmed', ...named });
      const second = await secondPhone(app);
      await second.take(await app.backUp());
      expect(await second.row(txid)).toMatchObject(named);
    },
  );
});

test('J9: a name with "@" and with a dot is one payee', async () => {
  const { dispatch, getState, node, order, pay, review } = await setUpFunded();
  await dispatch(saveContact({ name: 'Shop', destination: 'pay@a.example' }));
  const twin = { name: 'Twin', destination: 'pay.a.example' };
  await expect(dispatch(saveContact(twin))).rejects.toThrow('contactExists');
  expect(await dispatch(addContacts([twin]))).toMatchObject({ added: 0, known: 1 });
  expect(selectContactNameOf(getState())({ alias: 'pay.a.example' })).toBe('Shop');

  node.refusal = 'invalid';
  await pay({ ...order, alias: 'pay@a.example' });
  const again = { ...order, address: ELSEWHERE, alias: 'pay.a.example' };
  await expect(review(again)).rejects.toThrow('paymentUnsettled');
});
