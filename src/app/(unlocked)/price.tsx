export { PriceScreen as default } from '../../screens/price/PriceScreen';
