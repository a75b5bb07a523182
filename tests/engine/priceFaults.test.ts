import { PriceDatabase } from '../../server/PriceDatabase';
import { servePrices } from '../../server/servePrices';
import { readPrice } from '../../src/monero/price';
import { chooseBackend } from '../../src/store/prices/chooseBackend';
import { selectPriceProblem, selectQuote } from '../../src/store/prices/priceSelectors';
import { currencyChosen } from '../../src/store/prices/pricesSlice';
import { refreshPrices } from '../../src/store/prices/refreshPrices';
import { freePort } from '../../tools/support/loopback';
import { keep, sharedChain } from '../support/phones';

const { phoneWith } = sharedChain();

test('J15: each wrong address of a price server is told by its cause', async () => {
  const database = new PriceDatabase(':memory:');
  database.add([{ currency: 'USD', time: Date.now(), price: readPrice('200') }]);
  const { url, port } = await keep(servePrices(database));
  const { dispatch, getState } = (await phoneWith()).app;
  async function outcomeOf(address) {
    await dispatch(chooseBackend(address));
    await dispatch(refreshPrices());
    return selectPriceProblem(getState())?.code ?? selectQuote(getState()).price;
  }

  expect(await outcomeOf(`127.0.0.1:${port}`)).toBe(readPrice('200'));
  expect(await outcomeOf(`https://127.0.0.1:${port}`)).toBe('priceServerNoTls');
  expect(await outcomeOf(`${url}/api`)).toBe('priceServerPath');
  expect(await outcomeOf(`127.0.0.1:${await freePort()}`)).toBe('priceServerUnreachable');
  expect(await outcomeOf('prices.onion')).toBe('priceServerOnion');
  dispatch(currencyChosen('EUR'));
  expect(await outcomeOf(url)).toBe('priceMissing');
});
