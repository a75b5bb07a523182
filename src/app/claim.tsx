export { ClaimScreen as default } from '../screens/claim/ClaimScreen';
