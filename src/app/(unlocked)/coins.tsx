export { CoinsScreen as default } from '../../screens/coins/CoinsScreen';
