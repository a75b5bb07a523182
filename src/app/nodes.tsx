export { NodesScreen as default } from '../components/NodesScreen/NodesScreen';
