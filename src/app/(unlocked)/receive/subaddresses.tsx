export { SubaddressesScreen as default } from '../../../components/SubaddressesScreen/SubaddressesScreen';
