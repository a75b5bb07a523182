import { createMemoryServices } from '../../../tests/support/fakes/createMemoryServices';

async function setUp() {
  const { vault, syncKey } = createMemoryServices();
  for (const key of [vault, syncKey]) {
    await key.renew();
    await key.load();
  }
  return { vault, syncKey, sealed: await vault.seal('seed/a', 'words') };
}

const damaged = { code: 'storageDamaged' };

test('sealed text opens under its own id and key alone', async () => {
  const { vault, syncKey, sealed } = await setUp();
  expect(await vault.open('seed/a', sealed)).toBe('words');
  expect(await vault.seal('seed/a', 'words')).not.toBe(sealed);
  await expect(vault.open('seed/b', sealed)).rejects.toMatchObject(damaged);
  await expect(syncKey.open('seed/a', sealed)).rejects.toMatchObject(damaged);
  await vault.renew();
  await vault.load();
  await expect(vault.open('seed/a', sealed)).rejects.toMatchObject(damaged);
});

test('a newer format is told from damage', async () => {
  const { vault, sealed } = await setUp();
  await expect(vault.open('seed/a', `2${sealed.slice(1)}`)).rejects.toMatchObject({
    code: 'storageTooNew',
  });
  await expect(vault.open('seed/a', sealed.slice(2))).rejects.toMatchObject(damaged);
});

test('a key that is dropped while it loads stays dropped', async () => {
  const { vault, sealed } = await setUp();
  const loading = vault.load();
  vault.drop();
  await loading;
  await expect(vault.open('seed/a', sealed)).rejects.toMatchObject({ code: 'walletLocked' });
  await expect(vault.seal('seed/a', 'words')).rejects.toMatchObject({ code: 'walletLocked' });
});
