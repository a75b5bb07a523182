export { TransferScreen as default } from '../../components/TransferScreen/TransferScreen';
