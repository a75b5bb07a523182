export { WalletsScreen as default } from '../../screens/wallets/WalletsScreen';
