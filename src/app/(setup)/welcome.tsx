export { Welcome as default } from '../../screens/setup/Welcome';
