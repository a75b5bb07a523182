export { SendScreen as default } from '../../components/SendScreen/SendScreen';
