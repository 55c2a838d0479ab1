export { RevoicingOffer } from './RevoicingOffer';
