import { mergeSubaddresses } from './mergeNotes';

const entry = (fields) => ({ account: 0, index: 1, label: '', used: false, ...fields });
const merge = (ours, theirs) =>
  mergeSubaddresses([entry(ours)], [entry(theirs)], (id) => id === 'here')[0] ?? entry(ours);
const request = { amount: '5' };

test('a newer label leaves the request of the backup, unless it was removed here', () => {
  const labelled = { label: 'Rent', editedAt: 2 };
  expect(merge(labelled, { request, editedAt: 1 })).toMatchObject({ label: 'Rent', request });
  expect(merge({ ...labelled, request: null }, { request, editedAt: 1 }).request).toBeNull();
});

test('the sender of a transfer is the wallet that is on this phone', () => {
  const [here, gone] = [{ fromWalletId: 'here' }, { fromWalletId: 'gone' }];
  expect(merge(gone, here)).toMatchObject(here);
  expect(merge(here, { ...gone, label: 'Newer', editedAt: 1 })).toMatchObject(here);
});
