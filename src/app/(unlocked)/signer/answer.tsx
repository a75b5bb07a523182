export { AnswerScreen as default } from '../../../screens/signer/AnswerScreen';
