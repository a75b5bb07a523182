export { NodesScreen as default } from '../screens/nodes/NodesScreen';
