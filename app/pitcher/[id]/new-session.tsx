export { NewSessionScreen as default } from '../../../src/components/sessions';
