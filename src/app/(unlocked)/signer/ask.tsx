export { AskSignerScreen as default } from '../../../screens/signer/AskSignerScreen';
