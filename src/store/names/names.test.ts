import aliases from '../../../tests/vectors/openalias.json';
import { createMemoryServices } from '../../../tests/support/fakes/createMemoryServices';
import { createMemoryResolver } from '../../../tests/support/fakes/createMemoryResolver';
import { createStore } from '../createStore';
import { networkAllowed } from '../network/networkSlice';
import { startApp } from '../startApp';
import { endSync } from '../sync/syncLoop';
import { chooseTorResolvers } from './chooseResolvers';
import { resolveRecipient } from './resolveRecipient';

const FIRST = aliases.cases[0].expect.address;
const SECOND = aliases.cases[2].expect.address;
const answer = (address, validated) => ({
  records: [`oa1:xmr recipient_address=${address};`],
  validated,
});

async function start(fixtures) {
  const resolver = createMemoryResolver(fixtures);
  const lookUp = jest.spyOn(resolver, 'lookUp');
  const { dispatch } = createStore(createMemoryServices({ resolver }));
  await dispatch(startApp());
  await dispatch(endSync());
  dispatch(networkAllowed());
  return { dispatch, lookUp };
}

test('a name is resolved afresh each time, and only a validated answer is used', async () => {
  const fixtures = { 'pay.example.org': answer(FIRST, true) };
  const { dispatch } = await start(fixtures);
  const resolve = () => dispatch(resolveRecipient('Pay@Example.org'));
  expect(await resolve()).toMatchObject({ address: FIRST, alias: 'pay@example.org' });
  fixtures['pay.example.org'] = answer(SECOND, true);
  expect((await resolve()).address).toBe(SECOND);
  fixtures['pay.example.org'] = answer(SECOND, false);
  await expect(resolve()).rejects.toThrow('nameNotVerified');
});

test('nothing but a well-formed name reaches a resolver', async () => {
  const { dispatch, lookUp } = await start();
  expect(await dispatch(resolveRecipient(FIRST))).not.toHaveProperty('alias');
  for (const text of ['0.25', `${FIRST}.`, 'pay@bücher.example', 'some words. More words']) {
    await expect(dispatch(resolveRecipient(text))).rejects.toThrow(/^(name|address)/);
  }
  expect(lookUp).not.toHaveBeenCalled();
});

test('resolvers are read as people write them, and a bad list changes nothing', async () => {
  const { dispatch, lookUp } = await start();
  await dispatch(chooseTorResolvers(' 192.0.2.1,192.0.2.2:5353\n2001:db8::1 [2001:db8::2]:54 '));
  for (const text of ['192.0.2', '192.0.2.1:0', '192.0.2.1:70000', 'dns.example']) {
    await expect(dispatch(chooseTorResolvers(text))).rejects.toThrow('resolverMalformed');
  }
  await expect(dispatch(resolveRecipient('example.org'))).rejects.toThrow('nameNotFound');
  expect(lookUp).toHaveBeenCalledWith('example.org', [
    '192.0.2.1:53',
    '192.0.2.2:5353',
    '[2001:db8::1]:53',
    '[2001:db8::2]:54',
  ]);
});
