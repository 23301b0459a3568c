export { EditSessionScreen as default } from '../../../src/components/sessions';
