export { Wallets as default } from '../../components/Wallets/Wallets';
