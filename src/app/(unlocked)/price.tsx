export { PriceScreen as default } from '../../components/PriceScreen/PriceScreen';
