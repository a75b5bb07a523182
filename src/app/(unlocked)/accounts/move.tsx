export { AccountMoveScreen as default } from '../../../screens/transfer/AccountMoveScreen';
