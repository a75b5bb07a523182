export { ProofsScreen as default } from '../../../screens/proofs/ProofsScreen';
