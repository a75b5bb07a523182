export { ReceiveScreen as default } from '../../../components/ReceiveScreen/ReceiveScreen';
