export { TransactionScreen as default } from '../../../components/TransactionScreen/TransactionScreen';
