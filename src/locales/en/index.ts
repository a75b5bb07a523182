import core from './core.json';
import engine from './engine.json';
import sync from './sync.json';
import network from './network.json';
import keys from './keys.json';
import seeds from './seeds.json';
import screens from './screens.json';
import money from './money.json';
import prices from './prices.json';
import phones from './phones.json';
import links from './links.json';

export default {
  ...core,
  ...engine,
  ...sync,
  ...network,
  ...keys,
  ...seeds,
  ...screens,
  ...money,
  ...prices,
  ...phones,
  ...links,
  errors: {
    ...core.errors,
    ...engine.errors,
    ...sync.errors,
    ...network.errors,
    ...keys.errors,
    ...seeds.errors,
    ...screens.errors,
    ...money.errors,
    ...prices.errors,
    ...phones.errors,
    ...links.errors,
  },
};
