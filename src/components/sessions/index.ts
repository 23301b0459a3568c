export { EditSessionScreen } from './EditSessionScreen';
export { NewSessionScreen } from './NewSessionScreen';
