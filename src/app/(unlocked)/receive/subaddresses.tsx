export { SubaddressesScreen as default } from '../../../screens/receive/SubaddressesScreen';
